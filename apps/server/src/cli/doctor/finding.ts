import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@telemed/domain/time'

export interface Finding {
  /** A note is something that was not checked, or that is left out by choice. */
  verdict: 'ok' | 'note' | 'FAIL'
  subject: string
  text: string
}

/** Longer than each service's own time-out, which can say more. */
const PATIENCE_MS = 40 * SECOND

const finding =
  (verdict: Finding['verdict']) =>
  (subject: string, text: string): Finding => ({ verdict, subject, text })

export const passed = finding('ok')
export const noted = finding('note')
export const failed = finding('FAIL')

/** A check that throws or hangs is a failure, and the others go on. */
export function attempt(subject: string, check: () => Promise<Finding | Finding[]>): Promise<Finding[]> {
  const silence = failed(
    subject,
    `No answer in ${PATIENCE_MS / SECOND} s. Check that it runs, and the firewall.`,
  )
  return Promise.race([check(), sleep(PATIENCE_MS, silence)]).then(
    (found) => [found].flat(),
    (error: Error) => [failed(subject, error.message)],
  )
}

/** The text may quote another server, which must not write to the terminal. */
export function lineOf({ verdict, subject, text }: Finding): string {
  return `${verdict.padEnd(6)}${subject.padEnd(13)}${text.replace(/[\s\p{Cc}]+/gu, ' ')}`
}

const NETWORK_FAULTS: [signs: RegExp, explanation: string][] = [
  [/ENOTFOUND|EAI_AGAIN|EDNS/, 'Its name does not resolve. Check the host name, and DNS.'],
  [/ECONNREFUSED/, 'Nothing listens there. Start it, or correct the host and port.'],
  [/ETIMEDOUT|E(HOST|NET)UNREACH|time(d )?out/i, 'It does not answer. Check that it runs, and the firewall.'],
  [
    /certificate|CERT_|_CERT|_SIGNATURE/i,
    'Its certificate is not trusted. Give it a valid one for this name, or name its authority in NODE_EXTRA_CA_CERTS.',
  ],
  [/wrong.version.number|EPROTO\b/i, 'It does not speak TLS on this port. Check the scheme and the port.'],
]

/** The cause and the remedy, for the faults that any service on a network can have. */
export function networkFault({
  code,
  message,
}: {
  code?: string | undefined
  message: string
}): string | undefined {
  return NETWORK_FAULTS.find(([signs]) => signs.test(`${code} ${message}`))?.[1]
}
