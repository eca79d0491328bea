import { execFileSync } from 'node:child_process'
import { open, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { EXTRACT_HEADER, extractRow } from '#testing/features/directory'
import { handOver, launch, telemed } from '#testing/processes/process'
import { expect, test } from '#testing/test'

/** Everyone in it has this last name. A row takes about 400 bytes. */
function extract(lastName, rows) {
  const row = (_, n) =>
    extractRow(String(99_900_000_000 + n), lastName, 'ZOE', '10|Médecin', 'CABINET '.repeat(36))
  return `${[EXTRACT_HEADER, ...Array.from({ length: rows }, row)].join('\r\n')}\r\n`
}

test('an import works with the server stopped or running, and one that fails or is killed changes nothing', {
  timeout: 180_000,
}, async ({ clinic }) => {
  const zoe = await clinic.professional('zoe', { status: 'pending', professionalId: '99900000011' })
  const admin = await clinic.operator()
  const file = join(clinic.storage.dataDir, 'extract.txt')
  async function importing(content, ...flags) {
    await writeFile(file, content)
    return telemed(clinic.storage, ['import-directory', file, ...flags])
  }
  const listedAs = async () =>
    (await must(admin.operator.search({ q: zoe.email }))).items[0].directory.entries[0].lastName

  await handOver(clinic, async (start) => {
    expect(await importing(extract('MOREL', 3000))).toEqual({
      code: 0,
      stdout: 'The new directory is in force. Rows read: 3,000. Entries kept: 3,000.\n',
      stderr: '',
    })
    await start()
    expect((await telemed(clinic.storage, ['professionals', 'list'])).stdout).toMatch(
      /\tdirectory of \d{4}-\d\d-\d\d: name differs \(MOREL ZOE, Médecin\)\n$/,
    )

    expect(await importing(extract('TEST', 3000).slice(0, -100))).toMatchObject({
      code: 1,
      stderr:
        'The file is cut short: it ends in the middle of line 3001. Download it again. Nothing was changed.\n',
    })
    expect(await importing(extract('TEST', 2000))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/has 2000 entries, and the one in force has 3000.*--allow-smaller/),
    })

    // A pipe that stays open, so that the kill surely falls in the middle.
    const pipe = join(clinic.storage.dataDir, 'pipe')
    execFileSync('mkfifo', [pipe])
    const interrupted = launch(clinic.storage, ['import-directory', pipe])
    const writer = await open(pipe, 'w')
    await writer.writeFile(extract('TEST', 27_000))
    await expect.poll(() => interrupted.output.stderr, { timeout: 30_000 }).toBe('Read 10 MB\n')
    await interrupted.stop('SIGKILL')
    await writer.close()
    expect(await listedAs()).toBe('MOREL')

    expect(await importing(extract('TEST', 2000), '--allow-smaller')).toMatchObject({ code: 0 })
    expect(await listedAs()).toBe('TEST')
  })
})
