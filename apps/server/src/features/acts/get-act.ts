import { acts } from '@telemed/contract/acts'
import { isBystander } from '@telemed/domain/acts/act'
import { recordOpening } from '#core/audit'
import { query } from '#core/route'
import { loadAct } from './present-act'

export const getAct = query(acts.get, async (ctx, { actId, opening }) => {
  const { view, patientId } = await loadAct(ctx, actId)
  const { id, at } = await recordOpening(ctx, opening, { action: 'viewed', actId, patientId })
  if (isBystander(view, view) || view.audit.some((event) => event.id === id)) return view

  // The trail was read just before this opening joined it.
  const viewed = {
    id,
    actId: view.id,
    at,
    action: 'viewed',
    actorId: ctx.me,
    actor: [view.requester, view.expert, view.nurse].find((one) => one?.id === ctx.me) ?? null,
    documentId: null,
  } as const
  return { ...view, audit: [...view.audit, viewed] }
})
