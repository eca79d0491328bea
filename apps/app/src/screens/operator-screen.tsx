import { REGISTRANT_GROUPS, type RegistrantGroup } from '@telemed/contract/operator'
import CircleUser from 'lucide-react-native/icons/circle-user'
import UserCheck from 'lucide-react-native/icons/user-check'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useSignedIn } from '@/data/session'
import { AccountSettings } from '@/features/accounts/account-settings'
import { useAccountTexts } from '@/features/accounts/texts'
import { RelayNotice } from '@/features/consultations/relay-notice'
import { RegistrantCard } from '@/features/operator/registrant-card'
import { useOperatorTexts } from '@/features/operator/texts'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { SearchField } from '@/ui/field'
import { BackContext, Page } from '@/ui/page'
import { Stack } from '@/ui/stack'
import { Empty, PagedList } from '@/ui/states'

export default function OperatorScreen(): ReactElement {
  const texts = useOperatorTexts()
  const accountTexts = useAccountTexts()
  const { email } = useSignedIn().session
  const [q, setQ] = useState('')
  const [group, setGroup] = useState<RegistrantGroup>('waiting')
  const [showsAccount, setShowsAccount] = useState(false)
  // A search looks through every group.
  const pages = usePages(client.operator.search, q.trim() ? { q } : { q: '', group })

  if (showsAccount) {
    return (
      <BackContext value={() => setShowsAccount(false)}>
        <Page title={accountTexts.account}>
          <AccountSettings />
        </Page>
      </BackContext>
    )
  }
  return (
    <Page
      title={texts.professionals}
      subtitle={email}
      actions={
        <Button icon={CircleUser} label={accountTexts.account} onPress={() => setShowsAccount(true)} />
      }
    >
      <RelayNotice />
      <Stack gap={12}>
        <SearchField label={texts.search} value={q} onChange={setQ} maxLength={254} />
        {!q.trim() && (
          <Choice
            isLabelHidden
            label={texts.group}
            value={group}
            onChange={setGroup}
            options={REGISTRANT_GROUPS.map((value) => ({ value, label: texts[value] }))}
          />
        )}
      </Stack>
      <PagedList pages={pages} empty={<Empty icon={UserCheck} title={texts.nobody} />}>
        {(registrant) => <RegistrantCard key={registrant.id} registrant={registrant} />}
      </PagedList>
    </Page>
  )
}
