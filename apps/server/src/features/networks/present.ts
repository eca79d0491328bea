import type { NetworkSummary, NetworkView } from '@telemed/contract/networks'
import { type SelectQueryBuilder, sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { visibleNetworks } from '#core/access/networks'
import type { ViewerContext } from '#core/access/viewer'
import { found } from '#core/refusal'
import type { Tables } from '#platform/database/tables'

export function selectNetworks(ctx: ViewerContext): SelectQueryBuilder<Tables, 'networks', NetworkSummary> {
  return visibleNetworks(ctx.db, ctx).select([
    'id',
    'name',
    'description',
    'requestGuidance',
    'isAdviceLine',
    'ownerId',
    'createdAt',
    sql<string>`(select id from conversations where network_id = networks.id)`.as('conversationId'),
    sql<
      string[]
    >`array(select professional_id::text from network_members where network_id = networks.id order by 1)`.as(
      'memberIds',
    ),
  ])
}

export async function presentNetwork(ctx: ViewerContext, networkId: string): Promise<NetworkView> {
  const members = ctx.db
    .selectFrom('networkMembers')
    // "offset 0" makes the planner look each member up, instead of reading every professional.
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('professionals')
        .selectAll()
        .whereRef('professionals.id', '=', 'networkMembers.professionalId')
        .offset(sql.lit(0))
        .as('professionals'),
    )
    .select(['id', 'firstName', 'lastName', 'profession', 'professionals.professionalId', 'competences'])
    .select(sql<boolean>`status = 'suspended'`.as('suspended'))
    .where('networkId', '=', networkId)
    .orderBy('sortKey')
  return found(
    await selectNetworks(ctx)
      .select(jsonArrayFrom(members).as('members'))
      .where('id', '=', networkId)
      .executeTakeFirst(),
  )
}
