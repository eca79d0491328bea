import { drafts } from '@telemed/contract/drafts'
import type { Feature } from '#core/feature'
import { Refused } from '#core/refusal'
import { command, query } from '#core/route'

const MAX_DRAFTS = 1000

const getDraft = query(drafts.get, async ({ db, me }, { key }) => {
  const draft = await db
    .selectFrom('drafts')
    .select('content')
    .where('ownerId', '=', me)
    .where('key', '=', key)
    .executeTakeFirst()
  return { content: draft?.content ?? null }
})

const saveDraft = command(drafts.save, async ({ db, me, now }, { key, content }) => {
  const { count } = await db
    .selectFrom('drafts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', me)
    .where('key', '!=', key)
    .executeTakeFirstOrThrow()
  if (count >= MAX_DRAFTS) throw new Refused('too_large', `An account keeps at most ${MAX_DRAFTS} drafts.`)

  await db
    .insertInto('drafts')
    .values({ ownerId: me, key, content, savedAt: now })
    .onConflict((conflict) => conflict.columns(['ownerId', 'key']).doUpdateSet({ content, savedAt: now }))
    .execute()
  return {}
})

const discardDraft = command(drafts.discard, async ({ db, me }, { key }) => {
  await db.deleteFrom('drafts').where('ownerId', '=', me).where('key', '=', key).execute()
  return {}
})

export const draftsFeature: Feature = { routes: [getDraft, saveDraft, discardDraft] }
