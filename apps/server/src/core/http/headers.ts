import { createHash } from 'node:crypto'
import { PRINT_STYLE } from '@telemed/contract/print-style'
import type { Config } from '#platform/config'

type Headers = Record<string, string>

export function isHttps({ publicUrl }: Config): boolean {
  return publicUrl?.startsWith('https:') ?? false
}

/** On every answer. The web app's own files then take `pageHeaders`, and may be cached. */
export function commonHeaders(config: Config): Headers {
  return {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    // Not for subdomains, which may be other people's services.
    ...(isHttps(config) && { 'strict-transport-security': 'max-age=63072000' }),
  }
}

/** Every host that a page may send anything to. `'self'` covers the sockets. */
function connectSources({ monitoring }: Config): string[] {
  return ["'self'", ...(monitoring ? [new URL(monitoring.notifyUrl).origin] : [])]
}

const FEATURES_USED = ['autoplay', 'camera', 'fullscreen', 'microphone', 'screen-wake-lock']
const FEATURES_REFUSED = ['display-capture', 'geolocation', 'hid', 'midi', 'payment', 'serial', 'usb']

/** For the HTML `pages` and their scripts, since a worker is bound by the headers of its own file. */
export function pageHeaders(config: Config, pages: string[]): Headers {
  const written = pages.flatMap((page) => [...page.matchAll(/<style[^>]*>(.*?)<\/style>/gs)])
  // React Native for Web adds an empty style element, and fills it through the CSS object model.
  const styles = ['', PRINT_STYLE, ...written.map(([, style = '']) => style)]
  const policy = {
    'default-src': ["'none'"],
    // pdf.js decodes scans with WebAssembly. This allows no `eval`.
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    'worker-src': ["'self'"],
    'style-src': ["'self'", ...styles.map(hashSource)],
    'img-src': ["'self'", 'blob:', 'data:'],
    'font-src': ["'self'", 'data:'],
    'media-src': ["'self'", 'blob:'],
    'manifest-src': ["'self'"],
    'connect-src': connectSources(config),
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
  }
  return {
    'content-security-policy': Object.entries(policy)
      .map(([directive, sources]) => `${directive} ${sources.join(' ')}`)
      .join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': [
      ...FEATURES_USED.map((feature) => `${feature}=(self)`),
      ...FEATURES_REFUSED.map((feature) => `${feature}=()`),
    ].join(', '),
  }
}

/** A browser hashes a style after parsing it, when a page checked out on Windows has lost its carriage returns. */
function hashSource(style: string): string {
  return `'sha256-${createHash('sha256').update(style.replaceAll('\r\n', '\n')).digest('base64')}'`
}
