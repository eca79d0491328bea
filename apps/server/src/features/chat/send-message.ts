import { chat, type MessageView } from '@telemed/contract/chat'
import { invalid, Refused } from '#core/refusal'
import { staged } from '#core/route'
import { perServer, type Services } from '#core/services'
import { transact } from '#core/transaction'
import { batched } from '#platform/batched'
import { DatabaseUnavailable } from '#platform/database/database'
import { maySend } from './allowance'
import { type Posting, storeMessages } from './store-messages'

type Outcome = MessageView | Error
type Lane = (posting: Posting) => Promise<Outcome>

/** A conversation keeps to one lane, which keeps its order and spares the others its lock. */
const LANES = 3

const storeTogether = perServer((services) => {
  // The embedded database has one connection, so more lanes would only make smaller batches.
  const lanes = Array.from({ length: services.config.databaseUrl ? LANES : 1 }, () => openLane(services))
  return (posting: Posting): Promise<Outcome> =>
    (lanes[Number.parseInt(posting.conversationId.slice(-4), 16) % lanes.length] as Lane)(posting)
})

/** The sends that wait in a lane share one transaction, and so one commit. */
function openLane(services: Services): Lane {
  const store = (postings: Posting[]): Promise<Outcome[]> =>
    transact(services, { me: null }, (tx) => storeMessages(tx, postings))
  return batched<Posting, Outcome>((postings) =>
    store(postings).catch(async (error) => {
      if (postings.length === 1 || error instanceof DatabaseUnavailable) return postings.map(() => error)
      // One person's message must not fail another's, so each gets a try of its own.
      const outcomes: Outcome[] = []
      for (const posting of postings) outcomes.push(...(await store([posting]).catch((own) => [own])))
      return outcomes
    }),
  )
}

export const sendMessage = staged(
  chat.send,
  async ({ services, me, now }, { id, conversationId, body, documentId = null, writtenAt }) => {
    if (!body && !documentId) throw invalid({ body: { code: 'required' } })
    if (!maySend(services, me)) throw new Refused('too_fast')

    const outcome = await storeTogether(services)({
      id,
      conversationId,
      authorId: me,
      body: body ?? '',
      documentId,
      writtenAt: writtenAt && writtenAt < now ? writtenAt : now,
    })
    if (outcome instanceof Error) throw outcome
    return outcome
  },
)
