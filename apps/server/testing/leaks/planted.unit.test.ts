import { createTransport } from 'nodemailer'
import { expect, onTestFinished, test } from 'vitest'
import { smtpStandIn } from '../stand-ins/smtp'
import { ALL_PLANTED, leaksIn, PLANTED } from './planted'

const bytes = Buffer.from(ALL_PLANTED)
const escaped = (mark: string, from = bytes) => [...from].map((byte) => mark + byte.toString(16)).join('')

test.for(
  Object.entries({
    capitals: ALL_PLANTED.toUpperCase(),
    'decomposed accents': ALL_PLANTED.normalize('NFD'),
    spaced: ALL_PLANTED.replace(PLANTED.insuranceNumber, '2 52 03 75 115 123 45'),
    percent: escaped('%'),
    'percent, in Latin-1': escaped('%', Buffer.from(ALL_PLANTED, 'latin1')),
    'quoted-printable': escaped('=').replace(/.{75}/g, '$&=\r\n'),
    'JSON escapes': escaped('\\u00', Buffer.from(ALL_PLANTED, 'latin1')),
    'wrapped base64, in JSON': JSON.stringify(bytes.toString('base64').replace(/.{76}/g, '$&\r\n')),
    'base64url, in a path': `/a/${Buffer.from(`x${ALL_PLANTED}`).toString('base64url')}`,
  }),
)('the search finds every planted value: %s', ([, text]) => {
  expect(leaksIn(`{"before":1} ${text} after`)).toEqual(Object.keys(PLANTED))
})

test('it finds what a mail carries in its subject, its text or an attachment, and nothing else', async () => {
  const smtp = await smtpStandIn()
  onTestFinished(smtp.close)

  await createTransport(smtp.url).sendMail({
    from: 'a@example.test',
    to: 'b@example.test',
    subject: PLANTED.firstName,
    text: `${'é'.repeat(11)} ${PLANTED.message}`,
    attachments: [{ filename: 'a.ics', content: `SUMMARY:Zorg\r\n lub`, contentTransferEncoding: 'base64' }],
  })

  expect(leaksIn(await smtp.transcript())).toEqual(['firstName', 'lastName', 'message'])
})
