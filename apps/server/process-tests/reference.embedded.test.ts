/** Keeps the reference, and the files that deploy Telemed, true to what the program reads. */
import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { telemed } from '#testing/processes/process'
import { ROOT } from '../../../scripts/root'

const read = (path) => readFileSync(ROOT + path, 'utf8')
const all = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, found]) => found))].sort()

const reference = read('docs/configuration.md')
const section = (title) => reference.split(`\n## ${title}\n`)[1].split('\n## ')[0]
const firstColumn = (text) => all(text, /^\| (.*?) +\| /gm).join('\n')

const source = readdirSync(`${ROOT}apps/server/src`, { recursive: true })
  .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
  .map((path) => read(`apps/server/src/${path}`))
  .join('\n')
/** Read as `env.NAME`, `url(env, 'NAME')`, or out of `env` or an `Environment` by destructuring. */
const SETTINGS = all(
  [
    ...all(source, /\benv(?:\.|, ')(\w+)\b(?! = )/g),
    ...all(source, /\{([^{}]*)\}(?: = (?:process\.)?env\b|: Environment)/g),
  ].join(' '),
  /\b([A-Z][A-Z\d_]+)\b/g,
)

test('the reference lists the settings that are read, and no other', () => {
  expect(all(firstColumn(section('Settings')), /`([A-Z][A-Z\d_]+)`/g)).toEqual(SETTINGS)
})

test('the reference lists the commands, and no other', async () => {
  const { stdout } = await telemed(null, ['--help'])
  const commands = all(stdout.split('Commands:')[1], /^ {2}(?!help)([a-z-]+)/gm)

  expect(all(firstColumn(section('Commands')), /`telemed ([a-z-]+)/g)).toEqual(commands)
})

test('Compose, the image and the unit pass only settings that are read', () => {
  const compose = read('deploy/compose.yaml')
  const passed = [
    all(
      compose.split(/\n {2}(?=\w+:\n)/).find((service) => service.startsWith('app:')),
      /^ +([A-Z\d_]+):/gm,
    ),
    all(read('Dockerfile').match(/^ENV .*/m)[0], / (?!NODE_ENV)(\w+)=/g),
    all(read('deploy/telemed.service'), /^Environment=(\w+)/gm),
  ]

  for (const names of passed) {
    expect(names).not.toEqual([])
    expect(SETTINGS).toEqual(expect.arrayContaining(names))
  }
  const example = all(read('deploy/.env.example'), /^#?(\w+)=/gm)
  expect(all(compose, /\$\{(\w+)/g)).toEqual(expect.arrayContaining(example))
  expect(example).toEqual(expect.arrayContaining(all(compose, /\$\{(\w+):\?/g)))
})

test('every manifest has the root’s version, and the lockfile names no registry', () => {
  const { packages } = JSON.parse(read('package-lock.json'))
  const { version } = JSON.parse(read('package.json'))

  for (const [path, entry] of Object.entries(packages)) {
    expect(entry.resolved ?? '', path).not.toContain('://')
    if (path.includes('node_modules/')) continue
    expect([entry.version, JSON.parse(read(`${path}/package.json`)).version], path).toEqual([
      version,
      version,
    ])
  }
})
