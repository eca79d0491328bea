import { createTransport } from 'nodemailer'
import { expect, test } from 'vitest'
import { smtpOptions } from './mailer'

// Making a transport contacts nobody.
const optionsInForce = (url) => createTransport(smtpOptions(url)).transporter.options

test.for([
  'smtp://ana:secret@mail.example.test:587',
  'smtp://mail.example.test?requireTLS=false&ignoreTLS=true',
  'smtp://localhost.example.test',
])('mail through %s needs TLS', (url) => {
  expect(optionsInForce(url)).toMatchObject({ requireTLS: true, ignoreTLS: false })
})

test.for(['smtp://localhost:25', 'smtp://127.0.0.1', 'smtp://[::1]'])(
  'a relay at %s needs no certificate',
  (url) => {
    expect(optionsInForce(url)).toMatchObject({ requireTLS: false, ignoreTLS: true })
  },
)
