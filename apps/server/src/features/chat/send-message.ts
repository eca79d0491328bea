import { chat, type MessageView } from '@telemed/contract/chat'
import { invalid, Refused } from '#core/refusal'
import { staged } from '#core/route'
import { perServer } from '#core/services'
import { transact } from '#core/transaction'
import { batched } from '#platform/batched'
import { DatabaseUnavailable } from '#platform/database/database'
import { maySend } from './allowance'
import { type Posting, storeMessages } from './store-messages'

type Outcome = MessageView | Error

/** Everyone's sends share one transaction, and so one commit. */
const storeTogether = perServer((services) => {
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
})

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
