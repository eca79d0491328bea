import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { DEMO_PASSWORD } from '@telemed/contract/demo'
import { ACT_STATUSES } from '@telemed/domain/acts/act'
import { hasRightKey } from '@telemed/domain/patients/insurance-number'
import { DAY } from '@telemed/domain/time'
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest'
import { WebSocket } from 'ws'
import { systemClock } from '#platform/clock'
import { readConfig, readDemoConfig } from '#platform/config'
import { builtFile } from '#platform/installation'
import { createLog } from '#platform/log'
import { checkedClient } from '#testing/checked-client'
import { freshStorage } from '#testing/storage'
import { expect, test } from '#testing/test'
import { asOperator } from '../cli/console'
import { type Server, startServer } from '../server'
import { CASES } from './seed/cases'
import { expertiseId } from './seed/expertise'
import { OFFERED_ACT_ID } from './seed/networks'
import { patientId } from './seed/patients'
import { SIGN_INS } from './seed/people'
import { startDemo } from './start-demo'

const quiet = {
  log: createLog('error'),
  onFatal(error) {
    throw error
  },
}
const open = (data: string, env = {}) =>
  startDemo({ config: readDemoConfig({ data, port: '0' }, env), ...quiet })

test('a real instance has neither of the controls', async ({ clinic }) => {
  expect(await clinic.stranger.demo.advanceClock({ minutes: 60 })).toMatchObject({ status: 404 })
  expect(await clinic.stranger.demo.mail()).toMatchObject({ status: 404 })
  expect(await must(clinic.stranger.instance.get())).toMatchObject({ demo: false })
})

test('the demo refuses the folder of a real instance', async ({ clinic }) => {
  await expect(open(clinic.storage.dataDir)).rejects.toThrow('the data of a real instance')
})

// These tests share one demo, and those that move its clock come last.
describe('the demo', { timeout: 180_000 }, () => {
  let storage: Awaited<ReturnType<typeof freshStorage>>
  let server: Server
  const stranger = checkedClient(() => server.url)
  async function signIn(name: string, ownDevice = true) {
    const { token } = await must(
      stranger.sessions.create({
        email: `${name}@demo.test`,
        password: DEMO_PASSWORD,
        bearer: true,
        ownDevice,
      }),
    )
    return { ...checkedClient(() => server.url, token), token }
  }

  beforeAll(async () => {
    storage = await freshStorage('embedded')
    server = await open(storage.dataDir, { DATABASE_URL: 'postgres:///never?host=/nonexistent' })
  }, 180_000)
  afterAll(async () => {
    await server.close()
    await storage.remove()
  })

  test('keeps its data in its own folder, whatever DATABASE_URL says', async () => {
    expect(server.services.config.databaseUrl).toBeNull()
    expect(await must(stranger.instance.get())).toMatchObject({ demo: true })
  })

  test('lets each listed account sign in', async () => {
    const names = SIGN_INS.map(({ email }) => email.replace('@demo.test', ''))
    const sessions = await Promise.all(
      names.map(async (name) => must((await signIn(name)).sessions.current())),
    )

    expect(names).toEqual(['gp', 'cardio', 'derm', 'nurse', 'new', 'operator'])
    expect(sessions.map(({ professional }) => professional?.status)).toEqual([
      ...Array(5).fill('verified'),
      undefined,
    ])
  })

  test('gives the GP acts in every state, with histories that lie in the past', async () => {
    const gp = await signIn('gp')
    const { items } = await must(gp.acts.list())
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(ACT_STATUSES))

    const { audit, addenda } = await must(gp.acts.get({ actId: expertiseId('aicha') }))
    const times = audit.map(({ at }) => at)
    expect(times).toEqual(times.toSorted())
    expect(Date.now() - Date.parse(times[0])).toBeGreaterThan(19 * DAY)
    expect(addenda).toHaveLength(1)

    const expired = await must(gp.acts.get({ actId: expertiseId('therese') }))
    expect(expired.audit.map(({ action }) => action)).toContain('expired')
    expect(hasRightKey(expired.patient.healthInsuranceNumber)).toBe(true)
  })

  test('shows the expert an ECG and a PDF', async () => {
    const cardio = await signIn('cardio')
    const [ecg, results] = (await must(cardio.acts.get({ actId: expertiseId('louis') }))).documents

    const preview = await must(cardio.documents.preview({ documentId: ecg.id }))
    expect((await preview.arrayBuffer()).byteLength).toBeGreaterThan(10_000)
    expect(await (await must(cardio.documents.content({ documentId: results.id }))).text()).toMatch(/^%PDF/)
  })

  test('leaves the new account empty', async () => {
    const fresh = await signIn('new')
    const lists = [fresh.home.get(), fresh.acts.list(), fresh.patients.search(), fresh.notifications.list()]
    lists.push(fresh.networks.list(), fresh.chat.list(), fresh.directory.search({ contacts: true }))
    for (const list of lists) expect((await must(list)).items).toEqual([])
  })

  test('gives the GP two networks, each kind of conversation, a shared document and unread messages', async () => {
    const gp = await signIn('gp')
    const { items } = await must(gp.chat.list())

    expect(items.map(({ kind, networkName, unread }) => [networkName ?? kind, unread])).toEqual([
      ['direct', 1],
      ['Heart failure network', 2],
      ['act', 0],
      ['Wound care', 0],
    ])
    const history = await must(gp.chat.messages({ conversationId: items[1].id }))
    const { documentId } = history.items.find(({ document }) => document)
    const nurse = await signIn('nurse')
    expect(await (await must(nurse.documents.content({ documentId }))).text()).toMatch(/^%PDF/)
  })

  test('offers one request to two accounts that can race for it', async () => {
    for (const name of ['derm', 'nurse']) {
      const { items } = await must((await signIn(name)).home.get())
      expect(items.map(({ id }) => id)).toContain(OFFERED_ACT_ID)
    }
  })

  test('gives the operator two registrants, one with a doubtful ID', async () => {
    const { operator } = await signIn('operator')
    const flags = async (group) =>
      (await must(operator.search({ group }))).items.map((one) => one.idFailsCheck)

    expect(await flags('waiting')).toEqual([true, false])
    expect(await flags('verified')).not.toContain(true)
  })

  test('gives the operator something to look at in every section', async () => {
    const { operator } = await signIn('operator')
    const queue = (await must(operator.search({ group: 'waiting' }))).items
    const lists = [
      ...['due', 'expired'].map((group) => operator.unanswered({ group })),
      ...['delayed', 'failed'].map((group) => operator.deliveries({ group })),
    ]

    expect(queue.map(({ directory }) => directory.verdict)).toEqual(['not_listed', 'match'])
    for (const list of lists) expect((await must(list)).items).not.toEqual([])
    expect((await must(operator.activity({ period: 'week' }))).periods.some(({ urgentMs }) => urgentMs)).toBe(
      true,
    )
  })

  test('shows the mail that was sent', async () => {
    await must(stranger.accounts.requestReset({ email: 'nurse@demo.test' }))
    await expect
      .poll(async () => (await must(stranger.demo.mail())).items)
      .toMatchObject([
        { to: 'nurse@demo.test', text: expect.stringContaining(server.services.origin()) },
        { to: 'aicha.benali@demo.test', text: expect.stringContaining(server.guestLink) },
        { to: 'cardio@demo.test', subject: 'An urgent request is waiting for you' },
      ])
  })

  test('expires a request when its clock advances, tells open apps, and signs nobody out', async () => {
    const gp = await signIn('gp', false)
    const socket = new WebSocket(`${server.url}/api/socket`, {
      headers: { authorization: `Bearer ${gp.token}` },
    })
    onTestFinished(() => socket.close())
    const frames = []
    socket.on('message', (frame) => frames.push(JSON.parse(String(frame))))
    await once(socket, 'message')

    await must(stranger.demo.advanceClock({ minutes: 24 * 60 }))

    await must(gp.sessions.keepAlive())
    const act = await must(gp.acts.get({ actId: expertiseId('louis') }))
    expect(act.status).toBe('expired')
    expect(act.audit.map(({ action }) => action)).toContain('expired')
    await expect.poll(() => frames).toContainEqual({ type: 'hint', kind: 'clock' })
  })

  test('is refused by a real instance, and keeps its clock and its data across a restart', async () => {
    const { now } = await must(stranger.demo.advanceClock({ minutes: 90 }))
    const gp = await signIn('gp')
    const before = await must(gp.acts.list())
    await expect(asOperator({ data: storage.dataDir }, expect.unreachable)).rejects.toThrow('holds demo data')
    await server.close()

    const config = readConfig({ data: storage.dataDir, port: '0' }, {})
    const refusal = await startServer({ config, clock: systemClock, ...quiet }).catch((error) => error)
    server = await open(storage.dataDir)

    expect(refusal.message).toContain('holds demo data')
    expect(server.services.clock.now() >= now).toBe(true)
    // The consultation of the first start has expired by now, so there is a new one to join.
    const [offered, ...kept] = (await must(gp.acts.list())).items
    expect(kept).toEqual(before.items)
    expect(await gp.calls.ticket({ actId: offered.id })).toMatchObject({ ok: true })
    const code = server.guestLink.split('#')[1]
    expect((await must(gp.acts.get({ actId: offered.id }))).inviteCode).toBe(code)
  })
})

test('a demo that was killed while it was being made starts whole', { timeout: 180_000 }, async () => {
  const { dataDir, remove } = await freshStorage('embedded')
  const child = spawn(process.execPath, [builtFile('telemed.js'), 'demo', '--data', dataDir, '--port', '0'])
  const exited = once(child, 'exit')
  let printed = ''
  child.stdout.on('data', (chunk) => {
    printed += chunk
  })
  try {
    const firstFile = join(dataDir, 'documents', patientId('aicha'))
    await expect.poll(() => existsSync(firstFile), { timeout: 120_000, interval: 10 }).toBe(true)
  } finally {
    child.kill('SIGKILL')
    await exited
  }
  expect(printed).not.toContain('is running')

  const server = await open(dataDir)
  onTestFinished(() => server.close().then(remove))
  const { db } = server.services
  // Beside the cases: three earlier questions, one to a network, and four consultations.
  const acts = CASES.length + 8
  expect(await db.selectFrom('acts').select('id').execute()).toHaveLength(acts)
  const created = await db.selectFrom('auditEvents').select('id').where('action', '=', 'created').execute()
  expect(created).toHaveLength(acts)
})
