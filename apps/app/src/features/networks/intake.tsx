import type { NetworkView } from '@telemed/contract/networks'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { GuidanceDialog } from '@/features/experts/guidance-dialog'
import { useExpertTexts } from '@/features/experts/texts'
import { Toggle } from '@/ui/choice'
import { confirm } from '@/ui/dialog'
import { defineTexts } from '@/ui/language'
import { List, Row } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Facts, Section } from '@/ui/section'

const useTexts = defineTexts({
  requests: ['Requests', 'Demandes d’avis'],
  adviceLine: ['Advice line', 'Ligne d’avis'],
  hint: [
    'Any verified professional can find the network’s name and ask it. They do not see its members, channel or other requests.',
    'Tout professionnel vérifié peut trouver le nom du réseau et le solliciter, sans voir ses membres, son canal ni ses autres demandes.',
  ],
  openTitle: ['Open this network as an advice line?', 'Ouvrir ce réseau comme ligne d’avis ?'],
  open: ['Open the line', 'Ouvrir la ligne'],
})

/** Who may ask the network, and what it needs from them. The owner decides, and members can read it. */
export function Intake({
  network,
  isOwner,
}: {
  network: NetworkView
  isOwner: boolean
}): ReactElement | null {
  const texts = useTexts()
  const expertTexts = useExpertTexts()
  const write = useWrite()
  const [isEditing, setEditing] = useState(false)
  const { id: networkId, isAdviceLine, requestGuidance } = network

  async function toggle(isOpen: boolean): Promise<void> {
    if (isOpen && !(await confirm({ title: texts.openTitle, text: texts.hint, confirmLabel: texts.open })))
      return
    await write.run(() => client.networks.setIntake({ networkId, isAdviceLine: isOpen }))
  }

  if (!isOwner) {
    if (!isAdviceLine && !requestGuidance) return null
    return (
      <Section title={texts.requests}>
        <Facts
          facts={[
            [texts.adviceLine, isAdviceLine ? texts.hint : null],
            [expertTexts.guidance, requestGuidance],
          ]}
        />
      </Section>
    )
  }
  return (
    <Section title={texts.requests}>
      <Toggle label={texts.adviceLine} hint={texts.hint} value={isAdviceLine} onChange={toggle} />
      <FailureNotice {...write} />
      <List>
        <Row
          icon={ListChecks}
          title={expertTexts.guidance}
          subtitle={requestGuidance || expertTexts.noGuidance}
          onPress={() => setEditing(true)}
        />
      </List>
      {isEditing && (
        <GuidanceDialog
          ofId={networkId}
          guidance={requestGuidance}
          save={(input) => client.networks.setIntake({ networkId, ...input })}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  )
}
