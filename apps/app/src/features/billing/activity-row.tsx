import type { ActivityItem } from '@telemed/contract/billing'
import type { BillingCode } from '@telemed/domain/billing/tariffs'
import CircleHelp from 'lucide-react-native/icons/circle-question-mark'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { useActTexts } from '@/features/acts/texts'
import { patientName } from '@/features/patients/naming'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { Checkbox, Choice } from '@/ui/choice'
import { Dialog } from '@/ui/dialog'
import { dotted, useFormat } from '@/ui/format'
import { Row } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { deviceTimeZone } from '@/ui/wall-time'
import { useBillingTexts, useCodeTexts, useEuros } from './texts'

export function ActivityRow({
  item,
  onOpenAct,
}: {
  item: ActivityItem
  onOpenAct(actId: string): void
}): ReactElement {
  const texts = useBillingTexts()
  const actTexts = useActTexts()
  const codeTexts = useCodeTexts()
  const format = useFormat()
  const euros = useEuros()
  const write = useWrite()
  const [isOpen, setOpen] = useState(false)
  const { actId, type, role, code, codes, cents, cap, billed } = item
  const name = patientName(item.patient)
  const what =
    type === 'expertise' ? texts[role === 'expert' ? 'opinionGiven' : 'opinionAsked'] : actTexts[type]
  const subtitle = dotted(format.date(item.date), what)
  const note = (changes: Partial<Pick<ActivityItem, 'code' | 'billed'>>): Promise<void> =>
    write.run(() => client.billing.note({ actId, code, billed, timeZone: deviceTimeZone(), ...changes }))

  function openAct(): void {
    setOpen(false)
    onOpenAct(actId)
  }

  return (
    <>
      <Row
        title={name}
        subtitle={subtitle}
        onPress={() => setOpen(true)}
        trailing={
          <>
            {cap && (
              <Badge
                tone={cap === 'reached' ? 'warning' : 'danger'}
                icon={TriangleAlert}
                label={texts[cap]}
              />
            )}
            {code ? (
              <Text style={{ fontVariant: ['tabular-nums'] }}>
                {dotted(code, cents !== null && euros(cents))}
              </Text>
            ) : (
              <Badge tone="muted" icon={CircleHelp} label={texts.noCode} />
            )}
          </>
        }
        action={
          <Stack style={{ paddingHorizontal: 8 }}>
            <Checkbox
              label={texts.billed}
              fullLabel={texts.billedFor(dotted(name, subtitle))}
              value={billed}
              onChange={(ticked) => note({ billed: ticked })}
            />
          </Stack>
        }
      />
      {!isOpen && <FailureNotice {...write} />}
      {isOpen && (
        <Dialog
          title={name}
          onClose={() => setOpen(false)}
          action={<Button label={texts.openAct} onPress={openAct} />}
        >
          <Text color="muted">{subtitle}</Text>
          <Choice<BillingCode | 'none'>
            label={texts.code}
            value={code ?? 'none'}
            onChange={(chosen) => note({ code: chosen === 'none' ? null : chosen })}
            options={[
              ...codes.map((value) => ({ value, label: value, hint: codeTexts[value] })),
              { value: 'none', label: texts.noCode, hint: texts.noCodeHint },
            ]}
          />
          <FailureNotice {...write} />
        </Dialog>
      )}
    </>
  )
}
