import { experts } from '@telemed/contract/experts'
import { MAX_TEMPLATES } from '@telemed/domain/accounts/expert'
import { fold } from '@telemed/domain/fold'
import { Refused } from '#core/refusal'
import { command, query } from '#core/route'

export const listTemplates = query(experts.templates, async ({ db, me }) => {
  const items = await db
    .selectFrom('answerTemplates')
    .select(['id', 'title', 'body'])
    .where('ownerId', '=', me)
    .execute()
  return { items: items.sort((a, b) => fold(a.title).localeCompare(fold(b.title))), next: null }
})

export const saveTemplate = command(experts.saveTemplate, async ({ db, me }, { id, title, body }) => {
  const { others } = await db
    .selectFrom('answerTemplates')
    .select((eb) => eb.fn.countAll<number>().as('others'))
    .where('ownerId', '=', me)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow()
  if (others >= MAX_TEMPLATES) throw new Refused('too_many_templates')

  await db
    .insertInto('answerTemplates')
    .values({ ownerId: me, id, title, body })
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet({ title, body }))
    .execute()
  return { id, title, body }
})

export const removeTemplate = command(experts.removeTemplate, async ({ db, me }, { id }) => {
  await db.deleteFrom('answerTemplates').where('ownerId', '=', me).where('id', '=', id).execute()
  return {}
})
