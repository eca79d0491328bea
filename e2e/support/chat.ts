import { randomUUID } from 'node:crypto'
import { expect, type Page, type WebSocketRoute } from '@playwright/test'
import { must } from '@telemed/client/result'
import { sql } from 'kysely'
import type { Clinic, Member } from '../../apps/server/testing/clinic'
import { field } from './steps'

export const log = (page: Page) => page.getByRole('log')
export const bubbles = (page: Page) => log(page).locator('ol > li')
export const bubble = (page: Page, body: string) =>
  bubbles(page).filter({ has: page.getByText(body, { exact: true }) })
export const composer = (page: Page) => field(page, 'Message')
export const messagesTab = (page: Page) =>
  page.getByRole('navigation').getByRole('button', { name: /^Messages/ })

/** Each text at the start of a bubble, after the day and the unread marker if it has them. */
export const inOrder = (bodies: string[]) => bodies.map((body) => new RegExp(`${body}\\d\\d:\\d\\d`))

export async function write(page: Page, body: string) {
  await composer(page).fill(body)
  await composer(page).press('Enter')
  await expect(composer(page)).toHaveValue('')
}

export const say = (author: Member, conversationId: string, body: string, documentId?: string) =>
  must(author.chat.send({ id: randomUUID(), conversationId, body, documentId }))

export async function stored(reader: Member, conversationId: string) {
  return (await must(reader.chat.messages({ conversationId }))).items.map(({ body }) => body)
}

export const unreadOf = async (reader: Member) => (await must(reader.chat.unread())).count

/** Dr Paul Test and Dr Ana Test, with their direct conversation. */
export async function pair(clinic: Clinic) {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { id } = await must(paul.chat.createConversation({ professionalId: ana.id }))
  return { paul, ana, id, path: `/conversations/${id}` }
}

/** Paul's network, with Ana and Ben in it. */
export async function channel(clinic: Clinic) {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const { id: networkId, conversationId: id } = await clinic.network({ owner: paul, members: [ana, ben] })
  return { paul, ana, ben, networkId, id, path: `/conversations/${id}` }
}

/** Fills an empty conversation with "Note 1", "Note 2" and so on. */
export async function fillWithNotes(clinic: Clinic, conversationId: string, author: Member, count: number) {
  await sql`insert into messages (conversation_id, seq, id, author_id, body, search_key, written_at, sent_at)
    select ${conversationId}, n, gen_random_uuid(), ${author.id}, 'Note ' || n, ' note ' || n, now(), now()
    from generate_series(1, ${count}::integer) n`.execute(clinic.db)
  await clinic.db
    .updateTable('conversations')
    .set({ lastSeq: count })
    .where('id', '=', conversationId)
    .execute()
}

/** Opens `path` with the page's socket running through a link that a test can break. */
export async function throughLink(page: Page, path: string) {
  let sockets: { route: WebSocketRoute; server: WebSocketRoute; isSilent: boolean }[] = []
  const link = {
    isDown: false,
    /** Every frame that reached the page. */
    heard: [] as string[],
    connections: 0,
    /** Decides whether a frame from the server gets through. */
    passes: (_frame: string) => true,
    /** Holds a frame from the page until it settles. Later frames may overtake it. */
    delay: (_frame: string): Promise<void> | undefined => undefined,
    /** The open sockets stay open, and carry nothing more. */
    goSilent() {
      for (const socket of sockets) socket.isSilent = true
    },
    async cut() {
      link.isDown = true
      const open = sockets
      sockets = []
      await Promise.all(open.flatMap(({ route, server }) => [route.close(), server.close()]))
    },
  }
  await page.routeWebSocket(/\/api\/socket/, (route) => {
    if (link.isDown) return route.close()
    const socket = { route, server: route.connectToServer(), isSilent: false }
    sockets.push(socket)
    route.onMessage(async (frame) => {
      await link.delay(String(frame))
      if (!socket.isSilent) socket.server.send(frame)
    })
    socket.server.onMessage((frame) => {
      if (socket.isSilent || !link.passes(String(frame))) return
      if (JSON.parse(String(frame)).type === 'ready') link.connections++
      link.heard.push(String(frame))
      route.send(frame)
    })
  })
  await page.goto(path)
  await expect.poll(() => link.connections).toBe(1)
  return link
}

/** A page of the server that is not the app, to stand on while a link or a clock is set up. */
export const BLANK = '/healthz'

/** Chromium under test never hides a tab, so the page is told that it did. */
export function setHidden(page: Page, isHidden: boolean) {
  return page.evaluate((hidden) => {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true })
    Object.defineProperty(document, 'visibilityState', {
      value: hidden ? 'hidden' : 'visible',
      configurable: true,
    })
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
  }, isHidden)
}
