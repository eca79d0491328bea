import { existsSync } from 'node:fs'
import { must } from '@telemed/client/result'
import { DAY, MINUTE } from '@telemed/domain/time'
import { expect, onTestFinished, test } from 'vitest'
import { openClinic } from '#testing/clinic'
import { type SmtpRefusals, smtpStandIn } from '#testing/stand-ins/smtp'
import { engine } from '#testing/test'
import { mailFolder } from './mailer'

/** Asks for a reset mail, through a local relay that first answers with these codes. */
async function sendThrough(refusals: SmtpRefusals) {
  const relay = await smtpStandIn(refusals)
  const clinic = await openClinic(engine, {
    SMTP_URL: relay.url,
    MAIL_FROM: 'Clinique <telemed@example.test>',
  })
  onTestFinished(async () => {
    await clinic.close()
    await relay.close()
  })

  const [ana] = await clinic.verified('ana')
  await must(clinic.stranger.accounts.requestReset({ email: ana.email }))
  await clinic.server.sweep()
  return { clinic, relay, ana }
}

test('with SMTP_URL a mail is delivered once, and not written to the folder', async () => {
  const { clinic, relay, ana } = await sendThrough({})
  await clinic.advance(DAY)

  expect(relay.received).toEqual([
    {
      user: 'relay p@ss#',
      from: 'telemed@example.test',
      to: [ana.email],
      message: expect.stringContaining('Subject: Reset your Telemed password'),
    },
  ])
  expect(existsSync(mailFolder(clinic.storage.dataDir))).toBe(false)
})

test.for([
  ['a 4xx', { recipient: [451, 451] }],
  ['a 4xx to the message itself', { message: [452, 421] }],
  ["a refusal of the server's own password", { signIn: [535, 535] }],
])('after %s the mail is tried again until it goes', async ([, refusals]) => {
  const { clinic, relay } = await sendThrough(refusals)
  expect(relay).toMatchObject({ connections: 1, received: [] })

  for (let turn = 0; turn < 4; turn++) await clinic.advance(5 * MINUTE)

  expect(relay.connections).toBe(3)
  expect(relay.received).toHaveLength(1)
})

test.for(['recipient', 'message'])(
  'after a 5xx to the %s the mail is given up, and the log has the code but not the address',
  async (step) => {
    const { clinic, relay, ana } = await sendThrough({ [step]: [550] })
    await clinic.advance(DAY)

    expect(relay).toMatchObject({ connections: 1, received: [] })
    expect(clinic.logLines.join()).toContain('SMTP 550')
    expect(clinic.logLines.join()).not.toContain(ana.email)
  },
)
