import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useIsOffline } from '@/data/offline'
import { Banner } from '@/ui/banner'
import { defineTexts } from '@/ui/language'

const useTexts = defineTexts({
  title: ['Offline', 'Hors ligne'],
  text: ['What you see may be out of date.', 'L’affichage n’est peut-être pas à jour.'],
})

export function OfflineBanner(): ReactElement | null {
  const texts = useTexts()
  return useIsOffline() ? <Banner tone="warning" icon={WifiOff} {...texts} /> : null
}
