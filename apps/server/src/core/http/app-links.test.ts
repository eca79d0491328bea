import { fastify } from 'fastify'
import { readConfig } from '#platform/config'
import { expect, test } from '#testing/test'
import { serveAppLinks } from './app-links'

const APPLE = '/.well-known/apple-app-site-association'
const GOOGLE = '/.well-known/assetlinks.json'
const FINGERPRINT = Array(32).fill('AB').join(':')

test('a server that names no app serves neither file', async ({ clinic }) => {
  for (const path of [APPLE, GOOGLE]) expect((await fetch(clinic.url + path)).status).toBe(404)
})

test('both files name the app, however its fingerprints were copied', async () => {
  const env = {
    TELEMED_IOS_APP: 'ABCDE12345.org.example.care',
    TELEMED_ANDROID_APP: 'org.example.care',
    TELEMED_ANDROID_CERTS: `SHA256: ${FINGERPRINT}, ${'ab'.repeat(32)}`,
  }
  const app = fastify()
  serveAppLinks(app, readConfig({}, env).phoneApps)
  const [apple, google] = [await app.inject(APPLE), await app.inject(GOOGLE)]

  expect(apple.headers['content-type']).toMatch(/^application\/json/)
  expect(apple.json().applinks.details).toEqual([
    { appIDs: [env.TELEMED_IOS_APP], components: [{ '/': '/api/*', exclude: true }, { '/': '/*' }] },
  ])
  expect(google.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.care',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ])
})

test.each([
  [{ TELEMED_IOS_APP: 'org.example.care' }, 'TELEMED_IOS_APP'],
  [{ TELEMED_ANDROID_APP: 'org.example.care' }, 'TELEMED_ANDROID_CERTS'],
  [{ TELEMED_ANDROID_APP: 'org.example.care', TELEMED_ANDROID_CERTS: 'AB'.repeat(20) }, 'SHA-256'],
  [{ TELEMED_ANDROID_CERTS: FINGERPRINT }, 'TELEMED_ANDROID_APP'],
])('%j is refused', (env, cause) => expect(() => readConfig({}, env)).toThrow(cause))
