import { useNavigation, useRoute } from '@react-navigation/native'
import { DELIVERY_GROUPS, REGISTRANT_GROUPS, UNANSWERED_GROUPS } from '@telemed/contract/operator'
import { PERIOD_LENGTHS } from '@telemed/domain/periods'
import UserCheck from 'lucide-react-native/icons/user-check'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { AccountSettings } from '@/features/accounts/account-settings'
import { SignOutButton } from '@/features/accounts/sign-out-button'
import { RelayNotice } from '@/features/consultations/relay-notice'
import { Activity } from '@/features/operator/activity'
import { Deliveries } from '@/features/operator/deliveries'
import { DirectoryStatus } from '@/features/operator/directory-check'
import { RegistrantCard } from '@/features/operator/registrant-card'
import { useConsoleTexts, useOperatorTexts } from '@/features/operator/texts'
import { Unanswered } from '@/features/operator/unanswered'
import { Choice } from '@/ui/choice'
import { SearchField } from '@/ui/field'
import { Page } from '@/ui/page'
import { Stack } from '@/ui/stack'
import { Empty, PagedList } from '@/ui/states'

/** A section's filter, which is kept in its address, and the control that sets it. */
function useFilter<Value extends string>(
  values: readonly [Value, ...Value[]],
  labels: Record<NoInfer<Value>, string>,
): [Value, ReactElement] {
  const { show } = useConsoleTexts()
  const navigation = useNavigation<{ setParams(params: { show: Value }): void }>()
  const params: { show?: string } = useRoute().params ?? {}
  const chosen = values.find((value) => value === params.show) ?? values[0]
  const control = (
    <Choice
      isLabelHidden
      label={show}
      value={chosen}
      onChange={(value) => navigation.setParams({ show: value })}
      options={values.map((value) => ({ value, label: labels[value] }))}
    />
  )
  return [chosen, control]
}

export function ProfessionalsScreen(): ReactElement {
  const texts = useOperatorTexts()
  const [q, setQ] = useState('')
  const [group, filter] = useFilter(REGISTRANT_GROUPS, useConsoleTexts())
  // A search looks through every group.
  const pages = usePages(client.operator.search, q.trim() ? { q } : { q: '', group })
  return (
    <Page title={texts.professionals}>
      <Stack gap={12}>
        <SearchField label={texts.search} value={q} onChange={setQ} maxLength={254} />
        {!q.trim() && filter}
      </Stack>
      <PagedList pages={pages} empty={<Empty icon={UserCheck} title={texts.nobody} />}>
        {(registrant) => <RegistrantCard key={registrant.id} registrant={registrant} />}
      </PagedList>
      <DirectoryStatus />
      <RelayNotice />
    </Page>
  )
}

export function RequestsScreen(): ReactElement {
  const texts = useConsoleTexts()
  const [group, filter] = useFilter(UNANSWERED_GROUPS, texts)
  return (
    <Page title={texts.requestsTitle}>
      {filter}
      <Unanswered group={group} />
    </Page>
  )
}

export function DeliveriesScreen(): ReactElement {
  const texts = useConsoleTexts()
  const [group, filter] = useFilter(DELIVERY_GROUPS, texts)
  return (
    <Page title={texts.mailTitle}>
      {filter}
      <Deliveries group={group} />
    </Page>
  )
}

export function ActivityScreen(): ReactElement {
  const texts = useConsoleTexts()
  const [period, filter] = useFilter(PERIOD_LENGTHS, texts)
  return (
    <Page title={texts.activity}>
      {filter}
      <Activity period={period} />
    </Page>
  )
}

export function AccountScreen(): ReactElement {
  return (
    <Page title={useConsoleTexts().account} actions={<SignOutButton />}>
      <AccountSettings />
    </Page>
  )
}
