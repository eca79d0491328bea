import { execFile, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'
import { must } from '@telemed/client/result'
import { afterAll, test } from 'vitest'
import { checkedClient } from '#testing/checked-client'
import { PASSWORD, QUESTION, registration } from '#testing/clinic'
import { bytesOf, readPdf } from '#testing/features/records'
import { fixture, pdf, quadrants, UPRIGHT } from '#testing/files'
import { csv } from '#testing/lists'
import { ROOT } from '../../../scripts/root'

const { version } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'))
const scratch = await mkdtemp(join(tmpdir(), 'telemed-install-'))
afterAll(() => rm(scratch, { recursive: true, force: true }), 120_000)

// A user's shell: npm's own settings stay, and what leads back to the checkout or to the test runner goes.
const PATH = process.env.PATH.split(delimiter)
  .filter((folder) => !folder.startsWith(ROOT))
  .join(delimiter)
const OURS = /^(NODE_ENV|NODE_PATH|VITEST.*|GIT_(DIR|WORK_TREE|INDEX_FILE)|npm_(?!config_).*)$/
const SHELL = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !OURS.test(name))),
  PATH,
  npm_config_prefer_offline: 'true',
  npm_config_audit: 'false',
  npm_config_fund: 'false',
}

const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env: SHELL })).stdout.trim()

async function install(name, spec) {
  const folder = join(scratch, name)
  await mkdir(folder)
  await writeFile(join(folder, 'package.json'), '{}')
  await run(folder, 'npm', 'install', spec)
  return folder
}

/** A git URL gives only what is committed, so the working files are committed to a repository of their own. */
async function snapshot() {
  const repository = join(scratch, 'telemed.git')
  const git = (...args) => run(ROOT, 'git', `--git-dir=${repository}`, `--work-tree=${ROOT}`, ...args)
  await run(scratch, 'git', 'init', '--bare', repository)
  await git('add', '--all')
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.test']
  await git(...author, 'commit', '--no-verify', '--no-gpg-sign', '--message=Snapshot')
  return `git+file://${repository}`
}

/** Resolves with what it printed, once that holds `last`. */
function start(folder, command, last, { onTestFinished }): Promise<string> {
  const child = spawn(join(folder, 'node_modules/.bin/telemed'), [command, '--port', '0'], {
    cwd: folder,
    env: { PATH },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(child, 'close')
  onTestFinished(() => child.kill('SIGKILL') && ended)
  let printed = ''
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      printed += text
      if (last.test(printed)) resolve(printed)
    })
    ended.then(() => reject(new Error(`telemed ${command} did not start:\n${printed}`)))
  })
}

const urlIn = (printed) => printed.match(/running at (\S+)/)[1].replace('localhost', '127.0.0.1')

async function signIn(url, email, password = PASSWORD) {
  const { token } = await must(checkedClient(() => url).sessions.create({ email, password, bearer: true }))
  return checkedClient(() => url, token)
}

/** Reaches each worker, native module, font and built page. */
async function runsATeleExpertise(folder, context) {
  const { expect } = context
  expect(await run(folder, 'node_modules/.bin/telemed', '--version')).toBe(version)
  const packages = await readdir(join(folder, 'node_modules'))
  expect(
    packages.filter((name) => /^@?(expo|react|telemed.|esbuild|tsx|typescript|vitest)/.test(name)),
  ).toEqual([])
  expect(existsSync(join(folder, 'node_modules/telemed/node_modules/expo'))).toBe(false)

  const printed = await start(folder, 'serve', /#token=\S+\n/, context)
  const url = urlIn(printed)
  const stranger = checkedClient(() => url)
  const email = 'operator@example.test'
  await must(stranger.operator.setUp({ token: printed.match(/#token=(\S+)/)[1], email, password: PASSWORD }))
  const operator = await signIn(url, email)
  async function register(fields) {
    const person = registration(fields)
    await must(stranger.accounts.register(person))
    await must(operator.operator.verify({ accountId: person.id }))
    return { ...(await signIn(url, person.email)), id: person.id }
  }
  const gp = await register({})
  const expert = await register({ firstName: 'Łucja' })
  await must(expert.profile.update({ acceptsExpertise: true }))

  const list = csv('Surname,First name,DOB,Sex', 'Roux,Léa,24/05/1970,F')
  const { patients } = await must(gp.patientImports.run({}, list))
  const patientId = patients[0].id
  const upload = async (name, bytes) =>
    (await must(gp.documents.upload({ documentId: randomUUID(), patientId, name }, bytes))).id
  const [photo, ecg] = [await upload('Rash.heic', fixture('rotated.heic')), await upload('ECG.pdf', pdf())]
  const { id: actId } = await must(
    gp.acts.create({
      id: randomUUID(),
      type: 'expertise',
      patientId,
      expertId: expert.id,
      question: QUESTION,
      urgency: 'urgent',
      documentIds: [photo, ecg],
      consent: true,
    }),
  )

  await must(expert.acts.accept({ actId }))
  expect(await quadrants(await bytesOf(expert.documents.preview({ documentId: photo })))).toEqual(UPRIGHT)
  expect(await bytesOf(expert.documents.content({ documentId: ecg }))).toEqual(pdf())
  const words = ['Anticoagulate', 'Привет', '心', '한', '∮', '🙂']
  await must(expert.acts.answer({ actId, report: words.join(' ') }))
  expect(await must(gp.acts.complete({ actId }))).toMatchObject({ status: 'completed' })
  const { text } = await readPdf(await bytesOf(gp.records.pdf({ actId })))
  for (const word of [...words, 'Łucja', 'Léa']) expect(text).toContain(word)

  for (const path of ['/', '/join']) {
    const page = await (await fetch(url + path, { headers: { accept: 'text/html' } })).text()
    const scripts = [...page.matchAll(/<script[^>]+src="([^"]+)"/g)].map(([, source]) => source)
    expect(scripts.some((source) => source.includes('guest'))).toBe(path === '/join')
    expect(scripts).not.toEqual([])
    for (const source of scripts)
      expect((await fetch(url + source)).headers.get('content-type')).toContain('javascript')
  }
}

test.concurrent('the tarball holds only what runs, and runs a tele-expertise and the demo', async (context) => {
  const { expect } = context
  const tarball = join(scratch, await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', scratch))
  const paths = (await run(scratch, 'tar', '-tf', tarball)).split('\n')
  const allowed =
    /^package\/((apps\/server\/)?package\.json|[A-Z]+\.md|deploy\/.*|apps\/server\/(bin|dist)\/.*)$/
  expect(paths.filter((path) => !allowed.test(path) || /\.(tsx?|map)$/.test(path))).toEqual([])

  const folder = await install('from-tarball', tarball)
  await runsATeleExpertise(folder, context)

  const demo = urlIn(await start(folder, 'demo', /fictional\./, context))
  const gp = await signIn(demo, 'gp@demo.test', 'demo-password-123')
  expect((await must(gp.patients.search())).items).not.toEqual([])
})

test.concurrent('an install from a git URL runs a tele-expertise', async (context) => {
  await runsATeleExpertise(await install('from-git', await snapshot()), context)
})
