/** Makes the phone app's icons from the web app's, and its test sound. Run it after changing either; it needs `lame`. */
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { ROOT } from '../root'

const asset = (name: string): string => join(ROOT, 'apps/app/assets', name)
const icon = readFileSync(join(ROOT, 'apps/app/public/icon.svg'), 'utf8')
const lineAlone = icon.replace(/<rect[^>]*>/, '')

function draw(svg: string, pixels: number, margin = 0): ReturnType<typeof sharp> {
  const box = `viewBox="${-margin} ${-margin} ${32 + 2 * margin} ${32 + 2 * margin}"`
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, `${box} width="${pixels}" height="${pixels}"`)))
}

// Apple rounds the corners itself, and refuses transparency.
await draw(icon.replace(/ rx="\d+"/, ''), 1024)
  .removeAlpha()
  .toFile(asset('icon.png'))
// Android shows the middle two thirds of an adaptive icon, and only the outline of a notification's.
await draw(lineAlone, 1024, 8).toFile(asset('adaptive-icon.png'))
await draw(lineAlone, 96, -4).toFile(asset('notification-icon.png'))
await draw(icon, 1024).toFile(asset('splash.png'))

/** Low notes, since high ones are the first that age takes away. Then silence, until the player is stopped. */
const NOTES_HZ = [392, 494, 587, 784, 0, 0, 0, 0]
const RATE = 16_000
const NOTE = 0.45 * RATE
const samples = Int16Array.from({ length: NOTES_HZ.length * NOTE }, (_, at) => {
  const hertz = NOTES_HZ[Math.floor(at / NOTE)] ?? 0
  return 24_000 * 0.02 ** ((at % NOTE) / NOTE) * Math.sin((2 * Math.PI * hertz * (at % NOTE)) / RATE)
})
const raw = ['-r', '-s', '16', '-m', 'm', '--little-endian', '-b', '24', '--quiet']
execFileSync('lame', [...raw, '-', asset('incallmanager_ringback.mp3')], { input: samples })
