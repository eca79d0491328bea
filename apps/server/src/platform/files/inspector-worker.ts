import sharp, { type Sharp } from 'sharp'
import { sha256 } from '../secrets'
import type { Inspection, InspectionTask, Renditions } from './inspector'

const PREVIEW_SIDE = 2560
const THUMBNAIL_SIDE = 192
/** A baseline JPEG is shrunk while it is read, so even a 200-megapixel photo fits in little memory. */
const MAX_BASELINE_JPEG_PIXELS = 210_000_000
/** Every other image is decoded whole. */
const MAX_PIXELS = 65_000_000
/** What one JPEG segment holds of a colour profile. */
const PROFILE_PART_BYTES = 65_519

class TooManyPixels extends Error {}

sharp.cache(false)

export default async function inspect({ bytes, mimeType }: InspectionTask): Promise<Inspection> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  try {
    if (mimeType === 'application/pdf') checkPdfIsWhole(file)
    const draw = mimeType === 'image/heic' ? drawHeic : drawImage
    return {
      ok: true,
      renditions: mimeType === 'application/pdf' ? null : await draw(file),
      sha256: sha256(file),
    }
  } catch (error) {
    return { ok: false, code: error instanceof TooManyPixels ? 'too_many_pixels' : 'file_damaged' }
  }
}

/** Padding or a little junk may follow the last marker, but not further objects. */
function checkPdfIsWhole(file: Buffer): void {
  const end = file.lastIndexOf('%%EOF')
  if (end < 0 || /\d+\s+\d+\s+obj/.test(file.toString('latin1', end, end + 4096)))
    throw new Error('Truncated PDF')
}

async function drawImage(file: Buffer): Promise<Renditions> {
  // Phones write JPEGs that raise harmless warnings, so only errors refuse a file.
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' })
  const { width, height, format, isProgressive } = await image.metadata()
  const limit = format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_PIXELS : MAX_PIXELS
  if (width * height > limit) throw new TooManyPixels()
  return render(image.autoOrient())
}

/** sharp's own build has no HEVC decoder. libheif applies the file's rotation and mirroring itself. */
async function drawHeic(file: Buffer): Promise<Renditions> {
  checkBoxesAreWhole(file)
  const { default: decode } = await import('heic-decode')
  const images = await decode.all({ buffer: file })
  try {
    const [first] = images
    if (!first) throw new Error('No image')
    if (first.width * first.height > MAX_PIXELS) throw new TooManyPixels()
    const { width, height, data } = await first.decode()
    // iPhones shoot in Display P3. Read as sRGB, those pixels would show skin and wounds paler than they are.
    const icc = await sharp(file, { limitInputPixels: false })
      .metadata()
      .then(
        ({ icc }) => icc,
        () => undefined,
      ) // A header that only sharp's stricter reader refuses loses no photo.
    return await render(sharp(data, { raw: { width, height, channels: 4 } }), icc)
  } finally {
    images.dispose()
  }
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
    .jpeg({ quality: 88 })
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
