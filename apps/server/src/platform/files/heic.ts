import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import createLibheif, { type MainModule } from 'libheif-js/libheif-wasm/libheif.js'

export interface Pixels {
  data: Uint8Array
  width: number
  height: number
  channels: 3 | 4
}

export interface Heic {
  width: number
  height: number
  /** The colour profile that the pixels are in. */
  profile: Buffer | undefined
  /** Upright: libheif applies the file's rotation, mirroring and crop. */
  decode(): Pixels
}

/** The first fields of libheif's `heif_image_tiling`. */
type Tiling = [
  version: number,
  columns: number,
  rows: number,
  tileWidth: number,
  tileHeight: number,
  imageWidth: number,
  imageHeight: number,
  topOffset: number,
  leftOffset: number,
]

/** More than any structure that libheif is asked to fill. */
const STRUCT_BYTES = 256

let compiled: WebAssembly.Module | undefined

function instantiateWasm(
  imports: WebAssembly.Imports,
  give: (made: WebAssembly.Instance) => unknown,
): unknown {
  compiled ??= new WebAssembly.Module(
    readFileSync(createRequire(import.meta.url).resolve('libheif-js/libheif-wasm/libheif.wasm')),
  )
  return give(new WebAssembly.Instance(compiled, imports))
}

/**
 * Opens a file's main picture through libheif's C interface, since its JavaScript one decodes only whole, in five
 * times the memory. Each file gets an instance of its own, so nothing but tiles needs freeing.
 */
export function openHeic(file: Uint8Array): Heic {
  const heif = createLibheif({ instantiateWasm })
  const [error, result] = [heif._malloc(STRUCT_BYTES), heif._malloc(STRUCT_BYTES)]
  const word = (address: number): number => heif.HEAPU32[address / 4]
  /** A call writes its `heif_error` at its first argument, and its answer at `result`. */
  function call<Args extends number[]>(run: (error: number, ...args: Args) => void, ...args: Args): number {
    run(error, ...args)
    if (word(error) !== 0) throw new Error(`libheif refused with ${word(error)}`)
    return word(result)
  }

  const [context, input] = [heif._heif_context_alloc(), heif._malloc(file.length)]
  heif.HEAPU8.set(file, input)
  call(heif._heif_context_read_from_memory_without_copy, context, input, file.length, 0)
  const handle = call(heif._heif_context_get_primary_image_handle, context, result)
  const [width, height] = [
    heif._heif_image_handle_get_width(handle),
    heif._heif_image_handle_get_height(handle),
  ]

  function readProfile(): Buffer | undefined {
    const size = heif._heif_image_handle_get_raw_color_profile_size(handle)
    if (size === 0) return undefined
    const at = heif._malloc(size)
    call(heif._heif_image_handle_get_raw_color_profile, handle, at)
    return Buffer.from(heif.HEAPU8.subarray(at, at + size))
  }

  function decode(): Pixels {
    const hasAlpha = heif._heif_image_handle_has_alpha_channel(handle) !== 0
    const channels = hasAlpha ? 4 : 3
    const pixels: Pixels = { data: new Uint8Array(width * height * channels), width, height, channels }
    const rgb = heif.heif_colorspace.heif_colorspace_RGB.value
    const chroma = heif.heif_chroma[`heif_chroma_interleaved_${hasAlpha ? 'RGBA' : 'RGB'}`].value

    call(heif._heif_image_handle_get_image_tiling, handle, 1, result)
    const tiling = [...heif.HEAPU32.subarray(result / 4, result / 4 + 9)] as Tiling
    const [, columns, rows, tileWidth, tileHeight, , , topOffset, leftOffset] = tiling
    const stored =
      heif._heif_image_handle_get_ispe_width(handle) * heif._heif_image_handle_get_ispe_height(handle)
    // Phones write a plain grid. A crop, or a transparency that may be tiled otherwise, is left to libheif.
    const isPlainGrid =
      columns === Math.ceil(width / tileWidth) &&
      rows === Math.ceil(height / tileHeight) &&
      stored === width * height
    if (columns * rows <= 1 || hasAlpha || !isPlainGrid) {
      paste(heif, call(heif._heif_decode_image, handle, result, rgb, chroma, 0), pixels, 0, 0)
      return pixels
    }
    // libheif's offsets tell the side on which a turned grid overhangs, but give the part of a tile that shows.
    const left = leftOffset && columns * tileWidth - width
    const top = topOffset && rows * tileHeight - height
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        const tile = call(
          heif._heif_image_handle_decode_image_tile,
          handle,
          result,
          rgb,
          chroma,
          0,
          column,
          row,
        )
        paste(heif, tile, pixels, column * tileWidth - left, row * tileHeight - top)
        heif._heif_image_release(tile)
      }
    }
    return pixels
  }

  return { width, height, profile: readProfile(), decode }
}

/** Tiles at the edges reach beyond the picture. */
function paste(heif: MainModule, image: number, to: Pixels, left: number, top: number): void {
  const channel = heif.heif_channel.heif_channel_interleaved.value
  const strideAt = heif._malloc(4)
  const plane = heif._heif_image_get_plane_readonly(image, channel, strideAt)
  const stride: number = heif.HEAPU32[strideAt / 4]
  const [from, until] = [
    Math.max(left, 0),
    Math.min(left + heif._heif_image_get_width(image, channel), to.width),
  ]
  const bottom = Math.min(top + heif._heif_image_get_height(image, channel), to.height)

  for (let y = Math.max(top, 0); y < bottom && from < until; y++) {
    const start = plane + (y - top) * stride + (from - left) * to.channels
    const line = heif.HEAPU8.subarray(start, start + (until - from) * to.channels)
    to.data.set(line, (y * to.width + from) * to.channels)
  }
}
