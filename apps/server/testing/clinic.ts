import { randomInt, randomUUID } from 'node:crypto'
import type { Client } from '@telemed/client/client'
import { must } from '@telemed/client/result'
import { openSocket, type WebSocketClass } from '@telemed/client/socket'
import type { ServerFrame } from '@telemed/contract/socket'
import { WebSocket } from 'ws'
import { hashPassword } from '#features/accounts/passwords'
import { movableClock } from '#platform/clock'
import { readConfig } from '#platform/config'
import { createLog } from '#platform/log'
import { readMailFolder } from '#platform/mailer'
import { freePort } from '../../../scripts/programs/free-port'
import { type SeededProfile, seedAccount } from '../src/demo/seed-account'
import { startServer } from '../src/server'
import { checkedClient } from './checked-client'
import { pushStandIns } from './stand-ins/pushes'
import { type EngineName, freshStorage } from './storage'

export const PASSWORD = 'tulip-harbour-violin-42'
export const QUESTION = 'Palpitations for three days, irregular pulse at 118. Should I start anticoagulation?'

/** A signed-in person, and the client through which they act. */
export type Member = Client & { id: string; email: string; token: string }
export type Clinic = Awaited<ReturnType<typeof openClinic>>

/** `ok`, or the code of the refusal. */
export const outcome = (result: { ok: boolean; code?: string }) => (result.ok ? 'ok' : result.code)

/** The pages of a list, followed to its end. */
export async function allPages(call, input = {}) {
  const pages = [await must(call(input))]
  while (pages.at(-1).next) pages.push(await must(call({ ...input, after: pages.at(-1).next })))
  return pages.map(({ items }) => items)
}

export function registration(fields = {}) {
  const id = randomUUID()
  return {
    id,
    email: `anne.${id.slice(0, 8)}@example.test`,
    password: PASSWORD,
    firstName: 'Anne',
    lastName: 'Durand',
    profession: 'physician',
    professionalId: `999${randomInt(10_000_000, 100_000_000)}`,
    ...fields,
  } as const
}

const passwordHash = hashPassword(PASSWORD)

/** Real processes that serve this storage at `url`. The clinic's own server then only seeds people and reads rows. */
interface Elsewhere {
  url: string
  storage: Awaited<ReturnType<typeof freshStorage>>
}

/** A real server on a new database, with a clock that tests can move, and short ways to people it. */
export async function openClinic(
  engine: EngineName = 'embedded',
  env: Record<string, string> = {},
  elsewhere?: Elsewhere,
) {
  const storage = elsewhere?.storage ?? (await freshStorage(engine, { migrated: true }))
  const clock = movableClock()
  const pushes = pushStandIns()
  const logLines: string[] = []
  const log = createLog(env.TELEMED_LOG ?? 'info', {
    write(line) {
      logLines.push(line)
      if (JSON.parse(line).level >= 50) console.error(line)
    },
  })
  const start = (port: string) =>
    startServer({
      config: readConfig({ data: storage.dataDir, port }, { DATABASE_URL: storage.databaseUrl, ...env }),
      clock,
      log,
      sweeps: !elsewhere,
      pushTransport: pushes.transport,
      onFatal: (error) => {
        throw error
      },
    })
  let server = await start(String(await freePort()))
  const { url } = elsewhere ?? server
  const sockets: { close(): void }[] = []

  async function member(name: string, profile: SeededProfile | null): Promise<Member> {
    const email = `${name.toLowerCase()}.${randomUUID().slice(0, 8)}@example.test`
    const { id, token } = await seedAccount(server.services, {
      email,
      passwordHash: await passwordHash,
      profile,
    })
    return { ...checkedClient(() => url, token), id, email, token }
  }

  const clinic = {
    engine,
    url,
    storage,
    clock,
    logLines,
    pushes,
    get server() {
      return server
    },
    get db() {
      return server.services.db
    },
    stranger: checkedClient(() => url),
    withToken: (token: string) => checkedClient(() => url, token),

    /** Dr Ana Test, for `ana`: verified and accepting requests, unless `profile` says otherwise. */
    professional: (name: string, profile: Partial<SeededProfile> = {}) =>
      member(name, {
        firstName: name.replace(/^./, (first) => first.toUpperCase()),
        lastName: 'Test',
        profession: 'physician',
        professionalId: `999${randomInt(10_000_000, 100_000_000)}`,
        status: 'verified',
        competences: [],
        acceptsExpertise: true,
        profileSetUp: true,
        ...profile,
      }),
    verified: <Names extends string[]>(...names: Names) =>
      Promise.all(names.map((name) => clinic.professional(name))) as Promise<{
        [Name in keyof Names]: Member
      }>,
    operator: () => member('operator', null),

    patient: (owner: Member, fields = {}) =>
      must(
        owner.patients.create({
          id: randomUUID(),
          firstName: 'Louis',
          lastName: 'Bernard',
          birthDate: '1952-03-12',
          sex: 'm',
          ...fields,
        }),
      ),
    document: (owner: Member, patientId: string | null, bytes: Uint8Array, name = 'ECG.pdf') =>
      must(owner.documents.upload({ documentId: randomUUID(), patientId, name }, bytes)),

    network: ({
      owner,
      members,
      name = 'Heart failure',
    }: {
      owner: Member
      members: Member[]
      name?: string
    }) => must(owner.networks.create({ id: randomUUID(), name, memberIds: members.map(({ id }) => id) })),

    /** An urgent request to a colleague or a network, about a new patient unless `patientId` is given. */
    async expertise({ from, to, ...fields }: { from: Member; to: { id: string }; [field: string]: unknown }) {
      const patientId = (fields.patientId as string) ?? (await clinic.patient(from)).id
      const request = {
        type: 'expertise',
        ['memberIds' in to ? 'networkId' : 'expertId']: to.id,
        question: QUESTION,
        urgency: 'urgent',
        consent: true,
      } as const
      const act = await must(from.acts.create({ id: randomUUID(), patientId, ...request, ...fields }))
      return { actId: act.id, patientId, act }
    },

    /** Read from the table, so that looking leaves no "viewed". */
    async auditActions(actId: string) {
      const rows = await clinic.db
        .selectFrom('auditEvents')
        .select('action')
        .where('actId', '=', actId)
        .orderBy('seq')
        .execute()
      return rows.map(({ action }) => action)
    },

    /** The mail that was sent to an address, newest first. */
    async mailTo(email: string) {
      await server.sweep()
      return (await readMailFolder(storage.dataDir, 1000)).filter((mail) => mail.to === email)
    },

    /** The token of the latest link mailed to an address. */
    async tokenMailedTo(email: string, purpose: 'confirm' | 'reset') {
      const texts = (await clinic.mailTo(email)).map(({ text }) => text).join('\n')
      return texts.match(new RegExp(`/${purpose}#token=(\\S+)`))?.[1]
    },

    /** Moves the clock and lets the sweeps run. `clock.advance` alone shows what holds before they do. */
    async advance(ms: number) {
      clock.advance(ms)
      await server.sweep()
    },

    /** Opens the real socket, and collects what it hears. */
    async listen({ token }: { token: string }) {
      const heard = { frames: [] as ServerFrame[], revoked: false }
      await new Promise<void>((resolve) => {
        const socket = openSocket({
          baseUrl: url,
          credentials: { token },
          WebSocket: WebSocket as unknown as WebSocketClass,
          onFrame: (frame) => (frame.type === 'ready' ? resolve() : heard.frames.push(frame)),
          onRevoked() {
            heard.revoked = true
            socket.close()
          },
        })
        sockets.push(socket)
      })
      return heard
    },

    /** Stops the server, runs `meanwhile`, and starts it again on the same port and data. */
    async restart(meanwhile?: () => Promise<unknown>) {
      await server.close()
      try {
        await meanwhile?.()
      } finally {
        server = await start(new URL(url).port)
      }
    },

    async close() {
      for (const socket of sockets) socket.close()
      await server.close()
      await pushes.close()
      await storage.remove()
    },
  }
  return clinic
}
