import { type Config, isLoopback } from '#platform/config'
import { mailFolder, smtpOptions } from '#platform/mailer'
import { type Finding, failed, networkFault, noted, passed } from './finding'

const REMEDIES: Record<string, string> = {
  EAUTH: 'Check the user and password in SMTP_URL, and percent-encode them.',
  ETLS: 'Mail needs TLS: use a port that offers STARTTLS, or smtps:// on port 465.',
  EENVELOPE: 'Check the address, that this account may send as MAIL_FROM, and whether it needs a password.',
  EMESSAGE: 'Check that this account may send as MAIL_FROM.',
}

export async function checkMail({ smtpUrl, mailFrom, dataDir }: Config, to?: string): Promise<Finding> {
  if (!smtpUrl) {
    return to === undefined
      ? noted('mail', `SMTP_URL is not set, so mail is written to ${mailFolder(dataDir)}.`)
      : failed('mail', 'No mail can be sent. Set SMTP_URL.')
  }

  const { host, hostname, protocol, username } = new URL(smtpUrl)
  const { createTransport } = await import('nodemailer')
  // Otherwise a server that offers no sign-in would pass without one.
  const transport = createTransport({ ...smtpOptions(smtpUrl), forceAuth: username !== '' })
  try {
    await transport.verify()
    if (to !== undefined) {
      const text = 'telemed doctor sent this to check the mail settings. There is nothing to do.'
      await transport.sendMail({ from: mailFrom, to, subject: 'A test from Telemed', text })
    }
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException
    const remedy =
      networkFault({ code, message }) ?? REMEDIES[code] ?? 'Check SMTP_URL’s scheme, host and port.'
    return failed('mail', `Cannot use ${host} (${message}). ${remedy}`)
  }

  const steps = [
    protocol === 'smtp:' && isLoopback(hostname) ? 'on loopback, without TLS' : 'over TLS',
    username ? 'and signed in' : 'with no sign-in',
  ]
  const sent = to === undefined ? '' : ` It accepted a mail for ${to}.`
  return passed('mail', `Reached ${host} ${steps.join(', ')}.${sent}`)
}
