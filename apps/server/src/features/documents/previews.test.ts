import { must } from '@telemed/client/result'
import sharp from 'sharp'
import { outcome } from '#testing/clinic'
import {
  fixture,
  hasSamples,
  jpeg,
  ORIENTATIONS,
  PICTURE,
  png,
  quadrantPixels,
  quadrants,
  sample,
  UPRIGHT,
} from '#testing/files'
import { expect, test } from '#testing/test'

const bytesOf = async (call) => Buffer.from(await (await must(call)).arrayBuffer())

/** Uploads an image under a name that says nothing true, and checks what holds for every image. */
async function renditions(clinic, original, mimeType) {
  const [gp] = await clinic.verified('gp')
  const document = await clinic.document(gp, null, original, 'photo.pdf')
  const [content, preview, thumbnail] = await Promise.all(
    ['content', 'preview', 'thumbnail'].map((part) =>
      bytesOf(gp.documents[part]({ documentId: document.id })),
    ),
  )

  expect(document.mimeType).toBe(mimeType)
  expect(content.equals(original)).toBe(true)
  for (const [image, side] of [
    [preview, 2560],
    [thumbnail, 192],
  ]) {
    const { format, width, height, exif, xmp, iptc, orientation } = await sharp(image).metadata()
    expect({ format, exif, xmp, iptc, orientation }).toEqual({ format: 'jpeg' })
    expect(Math.max(width, height)).toBeLessThanOrEqual(side)
  }
  return { preview, thumbnail }
}

const PICTURES = [
  ...ORIENTATIONS.map((orientation) => [
    `a JPEG of orientation ${orientation}`,
    'image/jpeg',
    () => jpeg(orientation),
  ]),
  ['a PNG', 'image/png', png],
  ['a HEIC', 'image/heic', () => fixture('upright.heic')],
  ['a HEIC stored on its side', 'image/heic', () => fixture('rotated.heic')],
]

test.for(PICTURES)(
  '%s is shown upright and unmirrored, without its metadata',
  async ([, mimeType, make], { clinic }) => {
    const { preview, thumbnail } = await renditions(clinic, await make(), mimeType)

    expect([await quadrants(preview), await quadrants(thumbnail)]).toEqual([UPRIGHT, UPRIGHT])
    expect(await sharp(preview).metadata()).toMatchObject(PICTURE)
  },
)

test.for([
  ['HEIC', 'image/heic', () => fixture('display-p3.heic')],
  [
    'JPEG',
    'image/jpeg',
    async () =>
      sharp(await png())
        .withIccProfile('p3')
        .jpeg({ quality: 95 })
        .toBuffer(),
  ],
])('a %s in Display P3 keeps its colours', async ([, mimeType, make], { clinic }) => {
  const expected = (await quadrantPixels(await png())).flat()

  for (const image of Object.values(await renditions(clinic, await make(), mimeType))) {
    // Read without their profile, these colours are off by 50 and more.
    const errors = (await quadrantPixels(image)).flat().map((value, at) => Math.abs(value - expected[at]))
    expect(Math.max(...errors)).toBeLessThan(15)
  }
})

test('a transparent background is shown white, so that black writing stays legible', async ({ clinic }) => {
  const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
    .png()
    .toBuffer()

  const { preview } = await renditions(clinic, clear, 'image/png')

  expect((await quadrantPixels(preview))[0]).toEqual([255, 255, 255])
})

if (hasSamples) {
  test.for([
    ['heic/IMG_5195.HEIC', 'image/heic'],
    ['heic/iphone_13_pro_max.HEIC', 'image/heic'],
    ['jpeg/iphone_hdr_YES.jpg', 'image/jpeg'],
    ['jpeg/progressive.jpg', 'image/jpeg'],
    ['png/alpha_baiona.png', 'image/png'],
    ['png/basi6a16.png', 'image/png'],
    ['png/basn3p08.png', 'image/png'],
  ])(
    'the sample %s gets a picture of its shape, and is refused when cut short',
    async ([path, mimeType], { clinic }) => {
      const original = sample(path)
      const { autoOrient, icc } = await sharp(original).metadata()

      const { preview } = await renditions(clinic, original, mimeType)

      const shown = await sharp(preview).metadata()
      expect(shown.width / shown.height).toBeCloseTo(autoOrient.width / autoOrient.height)
      expect((await sharp(preview).stats()).entropy).toBeGreaterThan(1)
      if (mimeType === 'image/heic') expect(shown.icc).toEqual(icc)
      const cut = original.subarray(0, Math.floor(original.length * 0.7))
      await expect(clinic.document(await clinic.professional('gp'), null, cut)).rejects.toThrow(
        'file_damaged',
      )
    },
  )

  test.for([2, 6, 7])(
    'the sample of orientation %i looks like the upright one',
    async (orientation, { clinic }) => {
      const grid = async (number) => {
        const { preview } = await renditions(clinic, sample(`jpeg/orientation_${number}.jpg`), 'image/jpeg')
        return sharp(preview).resize(12, 8, { fit: 'fill' }).greyscale().raw().toBuffer()
      }
      const [upright, turned] = [await grid(1), await grid(orientation)]

      expect(
        upright.reduce((sum, value, at) => sum + Math.abs(value - turned[at]), 0) / upright.length,
      ).toBeLessThan(3)
    },
  )

  test.for([
    'GeoTopo-komprimiert',
    'libreoffice-form',
    'libreoffice-writer-password',
    'pdflatex-4-pages',
    'scan_ccitt',
    'scan_francais',
  ])('the sample %s.pdf is kept byte for byte, and refused when cut short', async (name, { clinic }) => {
    const [gp] = await clinic.verified('gp')
    const original = sample(`pdf/${name}.pdf`)

    const { id: documentId } = await clinic.document(gp, null, original)

    expect((await bytesOf(gp.documents.content({ documentId }))).equals(original)).toBe(true)
    expect(outcome(await gp.documents.preview({ documentId }))).toBe('not_found')
    await expect(clinic.document(gp, null, original.subarray(0, original.length >> 1))).rejects.toThrow(
      'file_damaged',
    )
  })
}
