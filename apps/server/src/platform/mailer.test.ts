import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { text } from 'node:stream/consumers'
import { must } from '@telemed/client/result'
import { DAY, MINUTE } from '@telemed/domain/time'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { openClinic } from '#testing/clinic'
import { engine } from '#testing/test'
import { mailFolder } from './mailer'

/** Asks for a reset mail, through a local relay that first answers with these codes. */
async function sendThrough(refusals: { signIn?: number[]; recipient?: number[] }) {
  const relay = { connections: 0, received: [] }
  const answer = (step) => {
    const responseCode = refusals[step]?.shift()
    return responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null
  }
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth({ username, password }, _session, done) {
      relay.connections++
      done(answer('signIn'), { user: `${username} ${password}` })
    },
    onRcptTo: (_address, _session, done) => done(answer('recipient')),
    async onData(stream, { user, envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address)
      relay.received.push({ user, from: envelope.mailFrom.address, to, message: await text(stream) })
      done()
    },
  })
  const listening = smtp.listen(0, '127.0.0.1')
  await once(listening, 'listening')
  const clinic = await openClinic(engine, {
    SMTP_URL: `smtp://relay:p%40ss%23@127.0.0.1:${listening.address().port}`,
    MAIL_FROM: 'Clinique <telemed@example.test>',
  })
  onTestFinished(async () => {
    await clinic.close()
    await new Promise((resolve) => smtp.close(resolve))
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
  ["a refusal of the server's own password", { signIn: [535, 535] }],
])('after %s the mail is tried again until it goes', async ([, refusals]) => {
  const { clinic, relay } = await sendThrough(refusals)
  expect(relay).toMatchObject({ connections: 1, received: [] })

  for (let turn = 0; turn < 4; turn++) await clinic.advance(5 * MINUTE)

  expect(relay.connections).toBe(3)
  expect(relay.received).toHaveLength(1)
})

test('after a 5xx the mail is given up, and the log has the code but not the address', async () => {
  const { clinic, relay, ana } = await sendThrough({ recipient: [550] })
  await clinic.advance(DAY)

  expect(relay).toMatchObject({ connections: 1, received: [] })
  expect(clinic.logLines.join()).toContain('SMTP 550')
  expect(clinic.logLines.join()).not.toContain(ana.email)
})
