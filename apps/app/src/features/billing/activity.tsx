import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Download from 'lucide-react-native/icons/download'
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { useRead } from '@/data/read'
import { useExport } from '@/features/exports/use-export'
import { Button, IconButton } from '@/ui/button'
import { localDate } from '@/ui/format'
import { useLanguage } from '@/ui/language'
import { List } from '@/ui/list'
import { Facts, Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Empty, Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { deviceTimeZone } from '@/ui/wall-time'
import { ActivityRow } from './activity-row'
import { useBillingTexts, useEuros } from './texts'

/** One's billable acts, a month at a time. */
export function Activity({ onOpenAct }: { onOpenAct(actId: string): void }): ReactElement {
  const texts = useBillingTexts()
  const language = useLanguage()
  const euros = useEuros()
  const [monthsAgo, setMonthsAgo] = useState(0)
  const firstDay = new Date(`${localDate(useNow()).slice(0, 7)}-01T12:00:00Z`)
  firstDay.setUTCMonth(firstDay.getUTCMonth() - monthsAgo)
  const asked = { month: firstDay.toISOString().slice(0, 7), timeZone: deviceTimeZone() }
  const { start, isOffline, status } = useExport(texts.caveat)

  const exportCsv = (): Promise<void> =>
    start({
      title: texts.csvTitle,
      file: { name: `telemed-${asked.month}.csv`, mimeType: 'text/csv' },
      request: () => client.billing.csv({ ...asked, language }),
    })

  return (
    <>
      <Inline>
        <IconButton icon={ChevronLeft} label={texts.previous} onPress={() => setMonthsAgo(monthsAgo + 1)} />
        <Stack fill role="status">
          <Text size="subheading" level={2} centered>
            {firstDay.toLocaleDateString(language, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
          </Text>
        </Stack>
        <IconButton
          icon={ChevronRight}
          label={texts.next}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </Inline>
      <Loaded reading={useRead(client.billing.month, asked)}>
        {({ items, toBillCents, billedCents }) =>
          items.length === 0 ? (
            <Empty icon={ReceiptEuro} title={texts.empty} text={texts.emptyHelp} />
          ) : (
            <>
              <Panel look="sunken">
                <Facts
                  facts={[
                    [texts.toBill, euros(toBillCents)],
                    [texts.billed, euros(billedCents)],
                  ]}
                />
              </Panel>
              <List>
                {items.map((item) => (
                  <ActivityRow key={item.actId} item={item} onOpenAct={onOpenAct} />
                ))}
              </List>
              <Stack gap={8}>
                <Inline>
                  <Button icon={Download} label={texts.csv} disabled={isOffline} onPress={exportCsv} />
                </Inline>
                {status}
              </Stack>
            </>
          )
        }
      </Loaded>
    </>
  )
}
