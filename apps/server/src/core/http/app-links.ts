import type { FastifyInstance } from 'fastify'
import type { PhoneApps } from '#platform/phone-apps'
import { Refused } from '../refusal'

/** The two files by which Apple and Google learn that an app may open this server's links. */
export function serveAppLinks(app: FastifyInstance, { ios, android }: PhoneApps): void {
  // Unset, they are missing, where any other address would give the web app.
  app.get('/.well-known/apple-app-site-association', async () => {
    if (!ios) throw new Refused('not_found')
    const components = [{ '/': '/api/*', exclude: true }, { '/': '/*' }]
    return { applinks: { details: [{ appIDs: [ios], components }] }, webcredentials: { apps: [ios] } }
  })
  app.get('/.well-known/assetlinks.json', async () => {
    if (!android) throw new Refused('not_found')
    const target = {
      namespace: 'android_app',
      package_name: android.package,
      sha256_cert_fingerprints: android.fingerprints,
    }
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
  })
}
