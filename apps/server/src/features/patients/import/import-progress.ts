import { patientImports } from '@telemed/contract/patient-imports'
import { found } from '#core/refusal'
import { query } from '#core/route'
import { ownerOf } from './owner'

export const importProgress = query(patientImports.progress, async (ctx, { importId, ownerId }) =>
  found(
    await ctx.db
      .selectFrom('patientImports')
      .select(['done', 'total'])
      .where('ownerId', '=', await ownerOf(ctx, ownerId))
      .where('id', '=', importId)
      .executeTakeFirst(),
  ),
)
