import { resolve } from 'node:path'
import { expect, test } from 'vitest'
import { readConfig, readDemoConfig } from './config'
import { StartupError } from './startup-error'

const REAL = {
  TELEMED_DATA: '/srv/telemed',
  TELEMED_HOST: '0.0.0.0',
  TELEMED_PUBLIC_URL: 'https://Telemed.example.test/',
  DATABASE_URL: 'postgres://db.example.test/telemed',
  SMTP_URL: 'smtp://mail.example.test',
  TELEMED_DOCUMENT_KEY: 'AGE-SECRET-KEY-1',
}

test('with no setting, or only empty ones, it serves this machine from ./data', () => {
  const empty = Object.fromEntries([...Object.keys(REAL), 'PORT', 'TELEMED_LOG'].map((name) => [name, '']))

  expect(readConfig({}, {})).toMatchObject({
    dataDir: resolve('data'),
    host: '127.0.0.1',
    port: 4400,
    proxies: 0,
  })
  expect(readConfig({}, empty)).toEqual(readConfig({}, {}))
})

test('a flag wins over its setting, and the sender follows the public address', () => {
  expect(readConfig({ port: '81', data: '/srv/other' }, { ...REAL, PORT: '80' })).toMatchObject({
    port: 81,
    dataDir: '/srv/other',
    publicUrl: 'https://telemed.example.test',
    mailFrom: 'Telemed <no-reply@telemed.example.test>',
  })
})

test('spaces and line ends around a setting are ignored', () => {
  const settings = {
    ...REAL,
    PORT: '80',
    TELEMED_LOG: 'warn',
    TELEMED_PROXIES: '1',
    MAIL_FROM: 'a@example.test',
  }
  const padded = Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, ` ${value}\r`]))

  expect(readConfig({}, padded)).toEqual(readConfig({}, settings))
})

test("the demo reads none of a real instance's settings", () => {
  expect(readDemoConfig({}, REAL)).toEqual(readDemoConfig({}, {}))
})

test.for([
  [{ port: '65536' }, {}, 'The port must be a whole number from 0 to 65535, not "65536".'],
  [{ data: '' }, {}, '--data is empty.'],
  [{ host: '' }, REAL, '--host is empty.'],
  [{ host: '::' }, {}, 'To listen on ::, set TELEMED_PUBLIC_URL'],
  [{ host: '127.0.0.1.example.test' }, {}, 'set TELEMED_PUBLIC_URL'],
  [{}, { TELEMED_PUBLIC_URL: 'telemed.example.test' }, 'TELEMED_PUBLIC_URL must be a URL'],
  [{}, { TELEMED_PUBLIC_URL: 'http://telemed.example.test' }, 'must start with https://'],
  [{}, { TELEMED_PUBLIC_URL: 'https://example.test/telemed' }, 'must have no path'],
  [
    {},
    { DATABASE_URL: 'mysql://ana:hunter2@db.example.test' },
    'DATABASE_URL must be a URL that starts with postgres://',
  ],
  [{}, { SMTP_URL: 'mail.example.test:587' }, 'SMTP_URL must be a URL that starts with smtp:// or smtps://'],
  [{}, { SMTP_URL: 'smtp:mail.example.test' }, 'SMTP_URL must be a URL that starts with smtp:// or smtps://'],
  [{}, { SMTP_URL: 'smtp://ana:hunter2#1@mail.example.test' }, 'percent-encode'],
  [{}, { MAIL_FROM: 'Telemed' }, 'MAIL_FROM must hold an e-mail address'],
  [{}, { TELEMED_PROXIES: 'true' }, 'TELEMED_PROXIES must be a whole number'],
  [{}, { TELEMED_LOG: 'loud' }, 'TELEMED_LOG must be one of debug, info, warn, error, silent.'],
])('%j with %j is refused', ([flags, env, message]) => {
  const read = () => readConfig(flags, env)

  expect(read).toThrow(StartupError)
  expect(read).toThrow(message)
  expect(read).not.toThrow('hunter2')
})
