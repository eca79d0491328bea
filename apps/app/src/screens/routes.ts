import { createNavigationContainerRef, StackActions } from '@react-navigation/native'
import type { ActType } from '@telemed/domain/acts/act'
import { startTransition, useEffect, useState } from 'react'
import { createStore } from '@/platform/store'
import { useWidth } from '@/ui/width'

/** The pages that open on top of a tab. Their parameters are ids alone, since they go into the address. */
export type Routes = {
  Act: { actId: string }
  Acts: undefined
  Activity: undefined
  NewAct: undefined
  Compare: { actId: string }
  /** `again` is the act whose question and documents it starts from. */
  NewExpertise: { patientId: string; again?: string }
  NewTeleconsultation: { patientId: string }
  NewAssisted: { patientId: string }
  Patient: { patientId: string }
  NewPatient: undefined
  ImportPatients: undefined
  EditPatient: { patientId: string }
  Document: { documentId: string }
  /** `at` is the number of the message to open at. */
  Conversation: { conversationId: string; at?: string }
  Network: { networkId: string }
  NewNetwork: undefined
  Inbox: undefined
  Profile: undefined
}

/** Where each type of act is started, once its patient is known. */
export const FORM_OF = {
  expertise: 'NewExpertise',
  teleconsultation: 'NewTeleconsultation',
  assisted: 'NewAssisted',
} as const satisfies Record<ActType, keyof Routes>

export type EntranceRoutes = { SignIn: undefined; Register: undefined; ForgotPassword: undefined }

type AllRoutes = Routes & EntranceRoutes
type Target = {
  [Name in keyof AllRoutes]: undefined extends AllRoutes[Name]
    ? [Name, AllRoutes[Name]?]
    : [Name, AllRoutes[Name]]
}[keyof AllRoutes]

export type ScreenProps<Name extends keyof Routes> = { route: { params: Routes[Name] } }

export const navigation = createNavigationContainerRef<AllRoutes>()

/** Moves within the stack that is in front. */
export const go = {
  to(...[name, params]: Target): void {
    const current = navigation.getCurrentRoute()
    if (JSON.stringify([current?.name, current?.params]) === JSON.stringify([name, params])) return
    navigation.dispatch(StackActions.push(name, params))
  },
  /** Leaves a finished step out of the way back. */
  instead: (...[name, params]: Target): void => navigation.dispatch(StackActions.replace(name, params)),
  /** Returns to a page, or shows it in place of this one when the app was opened here. */
  backTo: (...[name, params]: Target): void => navigation.dispatch(StackActions.popTo(name, params)),
  back: (): void => navigation.goBack(),
  toStart: (): void => navigation.dispatch(StackActions.popToTop()),
}

export const currentParams = createStore<object | undefined>(undefined)

/**
 * Whether the page in front is about this id, so that a list can mark its row. Drawing a list again must not hold
 * up that page, so it comes second, and not at all on a phone, where the page covers the list.
 */
export function useIsOpen(): (id: string) => boolean {
  const isBeside = useWidth() !== 'phone'
  const [params, setParams] = useState(currentParams.get)
  useEffect(() => {
    if (!isBeside) return undefined
    const follow = (): void => startTransition(() => setParams(currentParams.get()))
    follow()
    return currentParams.subscribe(follow)
  }, [isBeside])
  const ids = isBeside ? Object.values(params ?? {}) : []
  return (id) => ids.includes(id)
}
