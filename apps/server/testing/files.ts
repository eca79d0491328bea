/** Files for tests, of our own making. Browser tests use them too, so nothing here imports a test runner. */
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { crc32 } from 'node:zlib'
import sharp, { type Sharp } from 'sharp'

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 30],
  blue: [30, 30, 220],
  yellow: [240, 220, 30],
}
type Colour = keyof typeof COLOURS

/** Every picture here, seen upright: top left, top right, bottom left, bottom right. */
export const UPRIGHT: Colour[] = ['red', 'green', 'blue', 'yellow']
export const PICTURE = { width: 240, height: 160 }
export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8]
export const PDF_PASSWORD = 'open-sesame'

function picture(): Sharp {
  const { width, height } = PICTURE
  const pixels = Array.from({ length: width * height }, (_, at) => {
    const quadrant = (at % width < width / 2 ? 0 : 1) + (at < (width * height) / 2 ? 0 : 2)
    return COLOURS[UPRIGHT[quadrant]]
  })
  return sharp(Buffer.from(pixels.flat()), { raw: { width, height, channels: 3 } })
}

export function nearestColour(rgb: ArrayLike<number>): Colour {
  const distance = (name: Colour) => Math.hypot(...COLOURS[name].map((value, at) => value - rgb[at]))
  return [...UPRIGHT].sort((a, b) => distance(a) - distance(b))[0]
}

/** The red, green and blue at the middle of each quadrant as stored: no orientation tag is applied. */
export async function quadrantPixels(image: Uint8Array): Promise<number[][]> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true })
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels
      return [...data.subarray(at, at + 3)]
    }),
  )
}

export async function quadrants(image: Uint8Array): Promise<Colour[]> {
  return (await quadrantPixels(image)).map(nearestColour)
}

export function png(): Promise<Buffer> {
  return picture().png().toBuffer()
}

/** A photo as a camera stores it: turned or mirrored, with the EXIF tag that puts it right, and a location. */
export async function jpeg(orientation = 1): Promise<Buffer> {
  const turned = await picture()
    .rotate([0, 0, 180, 180, 90, 270, 270, 90][orientation - 1])
    .png()
    .toBuffer()
  return sharp(turned)
    .flop([2, 4, 5, 7].includes(orientation))
    .withExif({
      IFD0: { Make: 'Test camera' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '47/1 13/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '1/1 33/1 0/1',
      },
    })
    .withMetadata({ orientation })
    .jpeg({ quality: 95 })
    .toBuffer()
}

/** A small file whose header claims `side` by `side` pixels. */
export async function hugePng(side = 30_000): Promise<Buffer> {
  const file = await png()
  file.writeUInt32BE(side, 16)
  file.writeUInt32BE(side, 20)
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29)
  return file
}

export async function hugeJpeg(side = 30_000): Promise<Buffer> {
  const file = await picture().jpeg().toBuffer()
  const frame = file.indexOf(Buffer.from([0xff, 0xc0]))
  file.writeUInt16BE(side, frame + 5)
  file.writeUInt16BE(side, frame + 7)
  return file
}

export function pageColour(page: number): Colour {
  return UPRIGHT[(page - 1) % UPRIGHT.length]
}

/** Page `n` is filled with `pageColour(n)`, and reads "Page n" at its top. `sizeBytes` pads the file to that size. */
export function pdf({ pages = 1, sizeBytes }: { pages?: number; sizeBytes?: number } = {}): Buffer {
  const bare = writePdf(pages, 0)
  if (sizeBytes === undefined) return bare
  return writePdf(pages, sizeBytes - bare.length)
}

function writePdf(pages: number, padding: number): Buffer {
  // Numbers of fixed width keep the file's size linear in its padding.
  const wide = (number: number) => String(number).padStart(10, '0')
  const stream = (data: string) => `<< /Length ${wide(data.length)} >>\nstream\n${data}\nendstream`
  const numbers = Array.from({ length: pages }, (_, index) => index + 1)
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${numbers.map((page) => `${2 + 2 * page} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...numbers.flatMap((page) => {
      const fill = COLOURS[pageColour(page)].map((value) => (value / 255).toFixed(3)).join(' ')
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${3 + 2 * page} 0 R /Resources << /Font << /F1 3 0 R >> >> >>`,
        stream(`${fill} rg 0 0 595 842 re f 0 g BT /F1 48 Tf 60 740 Td (Page ${page}) Tj ET`),
      ]
    }),
    stream(' '.repeat(padding)),
  ]

  let file = '%PDF-1.4\n'
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    table += `${wide(file.length)} 00000 n \n`
    file += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${wide(file.length)}\n%%EOF\n`
  return Buffer.from(file + table + trailer, 'latin1')
}

/** An archive of one text file. */
export function zip(): Buffer {
  return fixture('notes.zip')
}

type FixtureName = 'upright.heic' | 'rotated.heic' | 'display-p3.heic' | 'locked.pdf' | 'notes.zip'

export function fixture(name: FixtureName): Buffer {
  return readFileSync(fileURLToPath(new URL(`./fixtures/${name}`, import.meta.url)))
}

const samplesFolder = process.env.TELEMED_SAMPLES

/** Whether TELEMED_SAMPLES names a folder of files from real phones and programs. Register their tests only if so. */
export const hasSamples = Boolean(samplesFolder)

export function sample(path: string): Buffer {
  if (!samplesFolder) throw new Error('TELEMED_SAMPLES is not set.')
  return readFileSync(join(samplesFolder, path))
}
