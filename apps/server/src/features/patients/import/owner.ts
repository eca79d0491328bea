import { found, invalid, Refused } from '#core/refusal'
import type { SignedIn } from '#core/route'
import { admit } from '#core/sessions'
import type { Reader } from '#core/transaction'

/** These endpoints admit no operator's session, so an operator here is the command line. */
export async function ownerOf(ctx: Reader & SignedIn, named: string | null | undefined): Promise<string> {
  if (ctx.session.standing !== 'operator') {
    if (named && named !== ctx.me) throw new Refused('not_allowed')
    return ctx.me
  }
  if (!named) throw invalid({ ownerId: { code: 'required' } })
  await holdOwner(ctx, named)
  return named
}

/** In a transaction, it makes one owner's imports take turns, and stops them at a suspension. */
export async function holdOwner({ db, session }: Reader & SignedIn, ownerId: string): Promise<void> {
  const owner = db.selectFrom('professionals').select('status').where('id', '=', ownerId)
  const { status } = found(await owner.forNoKeyUpdate().executeTakeFirst())
  admit({ ...session, standing: status }, 'verified')
}
