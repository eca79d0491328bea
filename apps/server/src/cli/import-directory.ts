import { randomUUID } from 'node:crypto'
import { type FileHandle, open } from 'node:fs/promises'
import type { Client } from '@telemed/client/client'
import { must, RequestFailed } from '@telemed/client/result'
import { MAX_DIRECTORY_PART } from '@telemed/contract/operator'
import { Command } from 'commander'
import type { Flags } from '#platform/config'
import { StartupError } from '#platform/startup-error'
import { asOperator } from './console'
import { dataOption } from './data-option'
import { readExtract, type Tally } from './directory-extract'

type ImportFlags = Flags & { allowSmaller?: true }

const figure = (n: number): string => n.toLocaleString('en')

export function importDirectoryCommand(): Command {
  return new Command('import-directory')
    .description('replace the national directory against which registrants are checked')
    .argument('<file>', 'the extract, PS_LibreAcces_Personne_activite_….txt')
    .addOption(dataOption())
    .option('--allow-smaller', 'accept a file with far fewer entries than the directory in force')
    .action(async (path: string, flags: ImportFlags) => {
      const file = await open(path)
      await asOperator(flags, (client) => importDirectory(client, file, flags).catch(explain))
    })
}

async function importDirectory({ operator }: Client, file: FileHandle, flags: ImportFlags): Promise<void> {
  const importId = randomUUID()
  const tally: Tally = { rows: 0, withoutRpps: 0, unreadable: 0, firstUnreadableLine: null }
  let parts = 0
  for await (const lines of inParts(readExtract(withProgress(file), tally))) {
    await must(operator.addDirectoryPart({ importId, part: parts++, lines }))
  }
  const { entries } = await must(
    operator.finishDirectoryImport({ importId, parts, allowSmaller: flags.allowSmaller }),
  )

  const report = [
    `The new directory is in force. Rows read: ${figure(tally.rows)}. Entries kept: ${figure(entries)}.`,
    tally.withoutRpps > 0 && `Rows left out, with no RPPS number: ${figure(tally.withoutRpps)}.`,
    tally.unreadable > 0 &&
      `Rows left out as unreadable: ${figure(tally.unreadable)}. The first is on line ${tally.firstUnreadableLine}.`,
  ]
  console.log(report.filter(Boolean).join('\n'))
}

async function* inParts(chunks: AsyncIterable<string[]>): AsyncGenerator<string> {
  let part = ''
  for await (const entries of chunks) {
    for (const entry of entries) {
      if (part.length + entry.length >= MAX_DIRECTORY_PART) {
        yield part
        part = ''
      }
      part += part ? `\n${entry}` : entry
    }
  }
  yield part
}

/** A line every 10 MB: written over on a terminal, and one after the other in a log. */
async function* withProgress(file: FileHandle): AsyncGenerator<Buffer> {
  const stats = await file.stat()
  if (stats.isDirectory()) throw new StartupError('That is a folder. Name the extract inside it.')
  const megabytes = (bytes: number): number => Math.floor(bytes / 1e6)
  // A pipe has no size.
  const whole = stats.size > 0 ? ` of ${megabytes(stats.size)}` : ''
  let [read, told] = [0, 0]
  for await (const chunk of file.createReadStream()) {
    yield chunk
    read += chunk.length
    if (read - told < 10e6) continue
    told += 10e6
    process.stderr.write(`Read ${megabytes(read)}${whole} MB${process.stderr.isTTY ? '\r' : '\n'}`)
  }
}

function explain(error: unknown): never {
  const failure = error instanceof RequestFailed ? error.failure : null
  if (!failure && !(error instanceof StartupError)) throw error
  const advice =
    failure?.code === 'directory_smaller'
      ? ' The file may be cut short. If it is whole, add --allow-smaller.'
      : ''
  // An answer that never came may have been that to the last step.
  const outcome = failure?.code === 'unreachable' ? 'Run the command again.' : 'Nothing was changed.'
  throw new StartupError(`${failure?.message ?? (error as Error).message}${advice} ${outcome}`)
}
