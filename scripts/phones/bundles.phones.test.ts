import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { inTemporaryFolder } from '../testing/suite'
import { exportBundles, HAS_HERMES } from './expo'

const HERMES_MAGIC = 'c61fbc03c103191f'

test('both bundles export, from the native side of each platform module', () =>
  inTemporaryFolder(async (folder) => {
    await exportBundles(folder)
    const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'))

    for (const platform of ['ios', 'android']) {
      const bundle = await readFile(join(folder, fileMetadata[platform].bundle))
      expect(bundle.toString('hex', 0, 8) === HERMES_MAGIC).toBe(HAS_HERMES)
      expect(bundle.includes('Telemed is locked')).toBe(true)
      expect(bundle.includes('/assets/pdfjs-')).toBe(false)
    }
  }))
