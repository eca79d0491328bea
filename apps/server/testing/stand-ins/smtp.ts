import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

/** The codes with which each step is first refused. */
export type SmtpRefusals = { signIn?: number[]; recipient?: number[]; message?: number[] }

/** A real SMTP server on loopback. */
export async function smtpStandIn(refusals: SmtpRefusals = {}) {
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
      const mail = { user, from: envelope.mailFrom.address, to, message: await text(stream) }
      const refusal = answer('message')
      if (!refusal) relay.received.push(mail)
      done(refusal)
    },
  })
  const listening = smtp.listen(0, '127.0.0.1')
  await once(listening, 'listening')

  return Object.assign(relay, {
    url: `smtp://relay:p%40ss%23@127.0.0.1:${listening.address().port}`,
    /** Each mail as it travelled, then decoded, with its attachments. */
    async transcript() {
      const read = (mail) => PostalMime.parse(mail.message, { attachmentEncoding: 'utf8' })
      return JSON.stringify([relay.received, await Promise.all(relay.received.map(read))])
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  })
}
