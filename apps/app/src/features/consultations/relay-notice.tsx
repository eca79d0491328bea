import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'

const useTexts = defineTexts({
  title: ['Calls only work inside one network', 'Les appels ne fonctionnent qu’au sein d’un même réseau'],
  text: [
    'This server has no TURN relay, so a patient at home may get no picture or sound. Set one up before inviting patients.',
    'Ce serveur n’a pas de relais TURN : un patient à domicile risque de n’avoir ni image ni son. Installez-en un avant d’inviter des patients.',
  ],
})

export function RelayNotice(): ReactElement | null {
  const texts = useTexts()
  return useRead(client.instance.get, {}).value?.hasRelay === false ? (
    <Notice tone="warning" {...texts} />
  ) : null
}
