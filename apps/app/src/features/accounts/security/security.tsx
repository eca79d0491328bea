import type { ReactElement } from 'react'
import { Divider } from '@/ui/section'
import { Devices } from './devices'
import { FactorSettings } from './factor-settings'

export function SecuritySettings(): ReactElement {
  return (
    <>
      <FactorSettings />
      <Divider />
      <Devices />
    </>
  )
}
