import type { ActivityView } from '@telemed/contract/operator-views'
import type { PeriodLength } from '@telemed/domain/periods'
import { HOUR, MINUTE } from '@telemed/domain/time'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import TimerOff from 'lucide-react-native/icons/timer-off'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { Toggle } from '@/ui/choice'
import { type Chart, ColumnChart } from '@/ui/column-chart'
import { defineTexts } from '@/ui/language'
import { Panel } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { Empty, Loaded } from '@/ui/states'
import { Table } from '@/ui/table'
import { Text } from '@/ui/text'
import { deviceTimeZone } from '@/ui/wall-time'
import { useRefreshed } from './use-refreshed'

const useTexts = defineTexts({
  locale: ['en-GB', 'fr-FR'],
  none: ['No act in this period', 'Aucun acte sur cette période'],
  asTables: ['Show as tables', 'Afficher en tableaux'],
  week: ['Week of', 'Semaine du'],
  month: ['Month', 'Mois'],
  acts: ['Acts by type', 'Actes par type'],
  actsNote: ['Counted when they are created.', 'Comptés à leur création.'],
  expertise: ['Tele-expertise', 'Téléexpertise'],
  teleconsultation: ['Teleconsultation', 'Téléconsultation'],
  assisted: ['Assisted', 'Assistée'],
  outcomes: ['What became of requests', 'Issue des demandes'],
  outcomesNote: ['By the date on which they were sent.', 'Selon leur date d’envoi.'],
  answered: ['Answered', 'Avis rendu'],
  declined: ['Declined', 'Refusée'],
  expired: ['Expired', 'Expirée'],
  other: ['Open or cancelled', 'En cours ou annulée'],
  wait: ['Time to answer', 'Délai de réponse'],
  waitNote: [
    'The median, in hours. The deadline is 24 hours if urgent, and otherwise 168.',
    'Médiane, en heures. L’échéance est de 24 heures en urgence, sinon de 168.',
  ],
  urgent: ['Urgent', 'Urgente'],
  routine: ['Routine', 'Non urgente'],
  seeTables: ['“Show as tables” gives its figures.', '« Afficher en tableaux » en donne les chiffres.'],
})

type Figure = Omit<Chart, 'labels' | 'description'> & { title: string; note: string }

function figuresOf(periods: ActivityView[], texts: ReturnType<typeof useTexts>): Figure[] {
  const of = (name: 'expertise' | 'teleconsultation' | 'assisted' | 'answered' | 'declined' | 'expired') => ({
    name: texts[name],
    values: periods.map((period) => period[name]),
  })
  const hours = (urgency: 'urgent' | 'routine') => ({
    name: texts[urgency],
    values: periods.map((period) => period[`${urgency}Ms`]).map((ms) => (ms === null ? null : ms / HOUR)),
  })
  const others = periods.map((one) => one.expertise - one.answered - one.declined - one.expired)
  const format = (value: number): string =>
    value.toLocaleString(texts.locale, { maximumFractionDigits: value < 10 ? 1 : 0 })
  return [
    {
      title: texts.acts,
      note: texts.actsNote,
      format,
      series: [
        { ...of('expertise'), color: 'primary' },
        { ...of('teleconsultation'), color: 'primary', fill: 'primarySoft' },
        { ...of('assisted'), color: 'border' },
      ],
    },
    {
      title: texts.outcomes,
      note: texts.outcomesNote,
      format,
      series: [
        { ...of('answered'), color: 'success', icon: CircleCheck },
        { ...of('declined'), color: 'warning', fill: 'warningSoft', icon: CircleX },
        { ...of('expired'), color: 'danger', icon: TimerOff },
        { name: texts.other, values: others, color: 'border', fill: 'surface' },
      ],
    },
    {
      title: texts.wait,
      note: texts.waitNote,
      format,
      isSideBySide: true,
      series: [
        { ...hours('urgent'), color: 'primary' },
        { ...hours('routine'), color: 'primary', fill: 'primarySoft' },
      ],
    },
  ]
}

export function Activity({ period }: { period: PeriodLength }): ReactElement {
  const texts = useTexts()
  const [asTables, setAsTables] = useState(false)
  const reading = useRefreshed(
    useRead(client.operator.activity, { period, timeZone: deviceTimeZone() }),
    10 * MINUTE,
  )
  const dates = new Intl.DateTimeFormat(texts.locale, {
    timeZone: 'UTC',
    month: 'short',
    ...(period === 'week' ? { day: 'numeric' } : { year: 'numeric' }),
  })

  return (
    <Loaded reading={reading}>
      {({ periods }) => {
        if (periods.every((one) => one.expertise + one.teleconsultation + one.assisted === 0)) {
          return <Empty icon={ChartColumn} title={texts.none} />
        }
        const labels = periods.map(({ firstDay }) => dates.format(new Date(firstDay)))
        return (
          <Stack>
            <Toggle label={texts.asTables} value={asTables} onChange={setAsTables} />
            {figuresOf(periods, texts).map(({ title, note, ...chart }) => (
              <Panel key={title}>
                <Stack gap={0}>
                  <Text size="subheading" level={2}>
                    {title}
                  </Text>
                  <Text size="small" color="muted">
                    {note}
                  </Text>
                </Stack>
                {asTables ? (
                  <Table
                    label={title}
                    head={[texts[period], ...chart.series.map(({ name }) => name)]}
                    rows={labels
                      .map((label, at) => [
                        label,
                        ...chart.series
                          .map(({ values }) => values[at] ?? null)
                          .map((value) => (value === null ? '–' : chart.format(value))),
                      ])
                      .reverse()}
                  />
                ) : (
                  <ColumnChart {...chart} labels={labels} description={`${title}. ${texts.seeTables}`} />
                )}
              </Panel>
            ))}
          </Stack>
        )
      }}
    </Loaded>
  )
}
