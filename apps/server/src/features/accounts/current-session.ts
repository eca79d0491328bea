import { sessions } from '@telemed/contract/accounts'
import { query } from '#core/route'
import { presentSession } from './present'

export const currentSession = query(sessions.current, (ctx) => presentSession(ctx.db, ctx.session))
