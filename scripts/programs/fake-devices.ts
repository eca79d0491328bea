import { randomBytes } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { type Browser, chromium } from '@playwright/test'
import { chromiumOptions } from './chromium'

const [WIDTH, HEIGHT, FRAMES_PER_SECOND] = [320, 240, 15]
const SAMPLE_RATE = 48_000

/** Each colour's Y, U and V. */
const COLOURS = { red: [81, 90, 240], green: [145, 54, 34], blue: [41, 240, 110] } as const

/** What tells one person's picture and sound from another's. */
export interface Signature {
  colour: keyof typeof COLOURS
  hertz: number
}

/** A second of one colour, as Y4M. Without its grain it would cost no bandwidth, unlike any real picture. */
function film(colour: Signature['colour']): Buffer {
  const [brightness, ...tints] = COLOURS[colour]
  const frames = Array.from({ length: FRAMES_PER_SECOND }, () => [
    Buffer.from('FRAME\n'),
    randomBytes(WIDTH * HEIGHT).map((byte) => brightness - 12 + (byte % 25)),
    ...tints.map((tint) => Buffer.alloc((WIDTH * HEIGHT) / 4, tint)),
  ])
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`
  return Buffer.concat([Buffer.from(header), ...frames.flat()])
}

/** A second of beeps, as WAV. Noise suppression would remove a steady tone. */
function beeps(hertz: number): Buffer {
  const samples = Int16Array.from({ length: SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE
    return 16_000 * Math.max(0, Math.sin(2 * Math.PI * 4 * seconds)) * Math.sin(2 * Math.PI * hertz * seconds)
  })
  const word = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer)
  const pair = (first: number, second: number): Buffer => Buffer.from(Uint16Array.of(first, second).buffer)
  const chunk = (name: string, ...parts: Buffer[]): Buffer =>
    Buffer.concat([Buffer.from(name), word(Buffer.concat(parts).length), ...parts])
  const monoPcm = chunk('fmt ', pair(1, 1), word(SAMPLE_RATE), word(2 * SAMPLE_RATE), pair(2, 16))
  return chunk('RIFF', Buffer.from('WAVE'), monoPcm, chunk('data', Buffer.from(samples.buffer)))
}

/** A Chromium whose camera shows one colour and whose microphone hears one tone. Their files go in `folder`. */
export function launchWithDevices({ colour, hertz }: Signature, folder: string): Promise<Browser> {
  const [camera, microphone] = [join(folder, `${colour}.y4m`), join(folder, `${hertz}.wav`)]
  writeFileSync(camera, film(colour))
  writeFileSync(microphone, beeps(hertz))
  const { executablePath, args } = chromiumOptions()
  return chromium.launch({
    ...(executablePath && { executablePath }),
    args: [
      ...args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${camera}`,
      `--use-file-for-fake-audio-capture=${microphone}`,
      '--allow-loopback-in-peer-connection',
    ],
  })
}
