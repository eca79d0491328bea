import { directory } from '@telemed/contract/directory'
import { searchCompetences } from '@telemed/domain/competences/search'
import { foldedWords } from '@telemed/domain/fold'
import { type RawBuilder, sql } from 'kysely'
import { pageByName } from '#core/paging'
import { query } from '#core/route'
import { expertColumns } from '#features/experts/present'
import { keyPatterns, matchesAll } from '#platform/database/sql'

const TITLES = ['dr', 'docteur', 'doctor', 'pr']

export const searchDirectory = query(directory.search, async (ctx, { q, experts, contacts, after }) => {
  const words = foldedWords(q ?? '')
  if (q && words.length === 0) return { items: [], next: null }

  let colleagues = ctx.db
    .selectFrom('professionals')
    .select([
      'id',
      'firstName',
      'lastName',
      'profession',
      'professionalId',
      'competences',
      'acceptsExpertise',
    ])
    .select(expertColumns(ctx.now))
    .where('status', '=', 'verified')
    .where('id', '!=', ctx.me)
  if (contacts) colleagues = colleagues.where(isContactOf(ctx.me))
  if (experts) colleagues = colleagues.where('acceptsExpertise', '=', true)
  for (const word of words.filter((one, index) => index > 0 || words.length === 1 || !TITLES.includes(one))) {
    colleagues = colleagues.where(isNameOrCompetence(word))
  }

  return pageByName(colleagues, after)
})

/** Those with whom one shares a network, an act or a chat. */
function isContactOf(me: string): RawBuilder<boolean> {
  return sql`id = any(array(
    select theirs.professional_id from network_members mine join network_members theirs using (network_id)
      where mine.professional_id = ${me}
    union select expert_id from acts where requester_id = ${me}
    union select requester_id from acts where expert_id = ${me}
    union select nurse_id from acts where requester_id = ${me}
    union select requester_id from acts where nurse_id = ${me}
    union select second_id from conversations where first_id = ${me} and last_seq > 0
    union select first_id from conversations where second_id = ${me} and last_seq > 0))`
}

/** Word by word, so that "costa cardio" finds her too. */
function isNameOrCompetence(word: string): RawBuilder<boolean> {
  const competences = searchCompetences(word, 'en').map(({ id }) => id)
  return sql`(${matchesAll('searchKey', keyPatterns([word]))} or competences && ${competences})`
}
