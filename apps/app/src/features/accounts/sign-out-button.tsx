import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { HeaderButton } from '@/ui/header-button'
import { useAccountTexts } from './texts'
import { useSignOut } from './use-sign-out'

export function SignOutButton(): ReactElement {
  return <HeaderButton icon={LogOut} label={useAccountTexts().signOut} onPress={useSignOut()} />
}
