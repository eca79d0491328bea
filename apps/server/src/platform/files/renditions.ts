import type { MimeType } from '@telemed/domain/documents/file-rules'
import sharp, { type Sharp } from 'sharp'
import { openHeic } from './heic'
import type { Renditions } from './inspector'

const PREVIEW_SIDE = 2560
const THUMBNAIL_SIDE = 192
/** A baseline JPEG is shrunk while it is read, so even a 200-megapixel photo fits in little memory. */
const MAX_BASELINE_JPEG_PIXELS = 210_000_000
/** Every other image is decoded whole. */
const MAX_PIXELS = 65_000_000
/** What one JPEG segment holds of a colour profile. */
const PROFILE_PART_BYTES = 65_519

sharp.cache(false)

/** Null for a picture with too many pixels. Throws for one that is damaged. */
export function draw(file: Buffer, mimeType: MimeType): Promise<Renditions | null> {
  return mimeType === 'image/heic' ? drawHeic(file) : drawImage(file)
}

async function drawImage(file: Buffer): Promise<Renditions | null> {
  // Phones write JPEGs that raise harmless warnings, so only errors refuse a file.
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' })
  const { width, height, format, isProgressive } = await image.metadata()
  const limit = format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_PIXELS : MAX_PIXELS
  return width * height > limit ? null : render(image.autoOrient())
}

/** sharp's own build has no HEVC decoder. */
async function drawHeic(file: Buffer): Promise<Renditions | null> {
  checkBoxesAreWhole(file)
  const { width, height, profile, decode } = openHeic(file)
  if (width * height > MAX_PIXELS) return null
  const { data, ...raw } = decode()
  // iPhones shoot in Display P3. Read as sRGB, those pixels would show skin and wounds paler than they are.
  return render(sharp(data, { raw }), profile)
}

/** libheif would draw the missing tiles of a truncated photo as black. */
function checkBoxesAreWhole(file: Buffer): void {
  for (let at = 0; at + 8 <= file.length; ) {
    const short = file.readUInt32BE(at)
    const size = short === 1 ? Number(file.readBigUInt64BE(at + 8)) : short || file.length - at
    if (size < 8 || at + size > file.length) throw new Error('Truncated HEIC')
    // Some phones append data of their own after the picture.
    if (file.toString('latin1', at + 4, at + 8) === 'mdat') return
    at += size
  }
  throw new Error('No picture data')
}

/** sharp writes no metadata unless asked, so location and camera data are left behind. */
async function render(image: Sharp, profile?: Buffer): Promise<Renditions> {
  const within = (side: number) =>
    ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const
  const drawn = await image
    .resize(within(PREVIEW_SIDE))
    .flatten({ background: 'white' })
    // Tables fitted to the picture would save a few percent, and hold all of it in memory to be made.
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer()
  const preview = profile ? withProfile(drawn, profile) : drawn
  return { preview, thumbnail: await sharp(preview).resize(within(THUMBNAIL_SIDE)).jpeg().toBuffer() }
}

/** Labels a JPEG's colours without touching them, which sharp cannot do: it converts to a profile it is given. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const count = Math.ceil(profile.length / PROFILE_PART_BYTES)
  const segments = Array.from({ length: count }, (_, index) => {
    const part = profile.subarray(index * PROFILE_PART_BYTES, (index + 1) * PROFILE_PART_BYTES)
    const head = Buffer.from(`\xff\xe2..ICC_PROFILE\0${String.fromCharCode(index + 1, count)}`, 'latin1')
    head.writeUInt16BE(head.length - 2 + part.length, 2)
    return Buffer.concat([head, part])
  })
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)])
}
