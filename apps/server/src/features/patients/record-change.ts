import type { AuditAction } from '@telemed/domain/audit'
import { recordAudit } from '#core/audit'
import type { CommandContext } from '#core/route'
import { hint } from '#core/transaction'

export async function recordChange(
  tx: CommandContext,
  patientId: string,
  action: AuditAction,
): Promise<void> {
  await recordAudit(tx, [{ action, patientId }])
  hint(tx, [tx.me], { kind: 'patient', id: patientId })
}
