import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import type { Database } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'
import type { Viewer } from './viewer'

export function belongsTo(
  { me }: Pick<Viewer, 'me'>,
  networkId: RawBuilder<unknown> | string,
): RawBuilder<boolean> {
  return sql`exists (select from network_members
    where network_members.network_id = ${networkId} and network_members.professional_id = ${me})`
}

export function visibleNetworks(
  db: Database,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'networks', object> {
  return db.selectFrom('networks').where(belongsTo(viewer, sql.ref('networks.id')))
}

/** Anyone verified may know their names, and ask them. */
export function adviceLines(db: Database): SelectQueryBuilder<Tables, 'networks', object> {
  return db.selectFrom('networks').where(sql<boolean>`is_advice_line`)
}

/** The members who can act, longest-standing first: a suspended one stays on the list, and is left out here. */
export async function activeMemberIds(db: Database, networkId: string): Promise<string[]> {
  const members = await db
    .selectFrom('networkMembers')
    .innerJoin('professionals', 'professionals.id', 'networkMembers.professionalId')
    .select('professionals.id')
    .where('networkId', '=', networkId)
    .where('status', '=', 'verified')
    .orderBy('networkMembers.seq')
    .execute()
  return members.map(({ id }) => id)
}
