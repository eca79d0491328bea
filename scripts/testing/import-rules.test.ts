import { spawnSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'
import { expect, test } from 'vitest'
import { ROOT } from '../root'
import { inTemporaryFolder } from './suite'

const SERVER = 'apps/server/src'
const APP = 'apps/app/src'

/** From, to, and the rule that it breaks. */
const IMPORTS = [
  ['packages/client', 'packages/domain', null],
  ['packages/domain', 'packages/contract', 'package-layers'],
  ['packages/contract', 'packages/client', 'package-layers'],
  ['packages/client', `${SERVER}/core`, 'packages-know-no-app'],
  [`${SERVER}/core`, `${SERVER}/platform`, null],
  [`${SERVER}/platform`, `${SERVER}/core`, 'server-layers'],
  [`${SERVER}/core`, `${SERVER}/features/accounts`, 'server-layers'],
  [`${SERVER}/features/acts`, `${SERVER}/demo`, 'server-layers'],
  [`${SERVER}/features/acts`, `${SERVER}/features/documents`, null],
  [`${SERVER}/features/documents`, `${SERVER}/features/acts`, 'feature-layers'],
  [`${SERVER}/features/documents`, `${SERVER}/features/patients`, 'feature-layers'],
  [`${SERVER}/features/unplaced`, `${SERVER}/core`, 'feature-without-a-layer'],
  [`${SERVER}/cli`, 'packages/client', null],
  [`${SERVER}/features/acts`, 'packages/client', 'server-without-client'],
  [`${SERVER}/cli`, 'apps/server/testing', 'no-test-code-in-the-product'],
  [`${APP}/screens`, `${APP}/ui`, null],
  [`${APP}/ui`, `${APP}/data`, 'app-layers'],
  [`${APP}/features/acts`, `${APP}/screens`, 'app-layers'],
  [`${APP}/data`, `${SERVER}/core`, 'apps-apart'],
  ['apps/app/testing', 'packages/client', null],
  ['apps/app/testing', `${APP}/data`, 'native-tests-stand-outside'],
  [`${APP}/data`, 'apps/app/testing', 'no-test-code-in-the-product'],
]

test('the import rules refuse what points the wrong way, and nothing else', () =>
  inTemporaryFolder(async (folder) => {
    const write = (path, content) => {
      mkdirSync(dirname(join(folder, path)), { recursive: true })
      writeFileSync(join(folder, path), content)
    }
    IMPORTS.forEach(([from, to], row) => {
      const target = to.startsWith(APP) ? to.replace(APP, '@') : relative(from, to)
      write(`${from}/from${row}.ts`, `import '${target}/to${row}'`)
      write(`${to}/to${row}.ts`, '')
    })
    write(`${APP}/ui/hen.ts`, `import './egg'`)
    write(`${APP}/ui/egg.ts`, `import './hen'`)

    const args = [
      '--config',
      join(ROOT, '.dependency-cruiser.cjs'),
      '--output-type',
      'json',
      'packages',
      'apps',
    ]
    const { stdout } = spawnSync(join(ROOT, 'node_modules/.bin/depcruise'), args, {
      cwd: folder,
      encoding: 'utf8',
    })

    const found = JSON.parse(stdout).summary.violations.map(({ from, rule }) => `${from} ${rule.name}`)
    const expected = IMPORTS.flatMap(([from, , rule], row) => (rule ? `${from}/from${row}.ts ${rule}` : []))
    expect(found.sort()).toEqual([...expected, `${APP}/ui/egg.ts no-cycles`].sort())
  }))

test('only platform/ and ui/ ask which system the app runs on', () => {
  const app = join(ROOT, 'apps/app')
  const asking = readdirSync(app, { recursive: true })
    .filter((path) => /^src\/(?!platform\/|ui\/).*\.tsx?$/.test(path))
    .filter((path) => /\bPlatform\.(OS|select)\b/.test(readFileSync(join(app, path), 'utf8')))

  expect(asking).toEqual([])
})
