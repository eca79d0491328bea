import type { CallEnding } from '@telemed/client/call/call-service'
import { createGroupClient, type GroupClient } from '@telemed/client/group-client'
import { type Failure, type FailureCode, isPassing } from '@telemed/client/result'
import { createStore, type ReadonlyStore } from '@telemed/client/store'
import { type AppointmentView, guest } from '@telemed/contract/guest'
import { type FieldProblems, validate } from '@telemed/contract/validate'
import { readCode, spacedCode } from '@telemed/domain/consultations/invitation'
import { type Instant, msBetween, SECOND } from '@telemed/domain/time'
import { newId } from '@/platform/device'
import { serverAddress } from '@/platform/server-address'
import { createStay, type Stay } from '../call/stay'
import { type Ending, endingOf, isFinal } from './endings'
import type { Form, Step, Visit } from './memory'
import * as memory from './memory'

const WATCH_MS = 15 * SECOND

export interface JourneyState {
  form: Form
  /** Null until the server has recognised a code. */
  visit: Visit | null
  /** The waiting room is not open yet, by the server's clock. */
  isEarly: boolean
  ending: Ending | null
}

export interface FormProblems {
  fields: FieldProblems
  refusal?: FailureCode
}

export interface StepProps {
  journey: Journey
  visit: Visit
}

/** A guest's way from the code to the goodbye. It decides which page shows, and the pages only draw it. */
export interface Journey extends ReadonlyStore<JourneyState> {
  client: GroupClient<typeof guest>
  stay: Stay
  /** Follows the appointment and holds the devices, until the function that it returns is called. */
  start(): () => void
  type(changes: Partial<Form>): void
  submit(): Promise<FormProblems | null>
  goTo(step: Step): void
  enter(): Promise<void>
  cancel(): Promise<Failure | null>
  leaveWaitingRoom(): Promise<void>
  /** Asks the server about the appointment now. */
  look(): Promise<void>
  tryAgain(): void
  enterAnotherCode(): void
}

/** `link` is the code that the link carried, or empty. */
export function createJourney(link: string): Journey {
  memory.forgetPastVisits()
  const kept = memory.recallForm()
  const blank = { link, code: link && spacedCode(link), firstName: '', consent: false }
  const form = kept && (link === '' || kept.link === link) ? kept : blank
  const known = memory.recallVisit(readCode(form.code))
  const state = createStore<JourneyState>({
    form,
    visit: known,
    isEarly: known?.step === 'early',
    ending: null,
  })
  let serverTime: Instant = ''
  let watch: ReturnType<typeof setTimeout> | undefined
  let isRunning = false

  const client = createGroupClient(
    {
      baseUrl: serverAddress.get(),
      credentials: () => ({ token: state.get().visit?.device }),
      onTime(now) {
        serverTime = now
      },
    },
    guest,
  )

  const stay = createStay({ newTicket: () => client.ticket() })
  const { media } = stay

  const isAt = (step: Step): boolean => isRunning && !state.get().ending && state.get().visit?.step === step

  /** The camera, the microphone and the seat in the room are held by the pages that need them, and no other. */
  function show(changes: Partial<JourneyState>): void {
    state.set({ ...state.get(), ...changes })
    if (isAt('room')) void stay.join()
    else if (isAt('check')) void media.open()
    else stay.leave()
  }

  function save(changes: Partial<Visit>): void {
    const { visit, ending } = state.get()
    if (!visit || (ending && isFinal(ending))) return
    memory.rememberVisit({ ...visit, ...changes })
    state.set({ ...state.get(), visit: { ...visit, ...changes } })
  }

  function goTo(step: Step): void {
    save({ step })
    show({})
  }

  function end(ending: Ending): void {
    const { visit, form, ending: before } = state.get()
    if (before && isFinal(before)) return
    show({ ending })
    if (isFinal(ending)) memory.forgetVisit(visit?.code ?? readCode(form.code))
  }

  const stop = (cause: FailureCode | CallEnding): void => end(endingOf(cause, state.get().visit))

  function adopt(visit: Visit): void {
    state.set({ ...state.get(), visit: null })
    // Switching on what is already on would ask for each device in a prompt of its own.
    for (const device of ['microphone', 'camera'] as const) {
      if (media.get()[device].isOn !== visit[device]) void media.setOn(device, visit[device])
    }
    state.set({ ...state.get(), visit })
  }

  /** Takes in the server's answer about a code. A secret that the code has here, from any tab, is kept. */
  function recognise(code: string, appointment: AppointmentView): Visit {
    const shown = state.get().visit
    const stored = memory.recallVisit(code)
    const own = shown?.code === code && (!stored || stored.device === shown.device) ? shown : stored
    const visit = { ...(own ?? memory.newVisit(code)), appointment }
    if (visit.device !== shown?.device) adopt(visit)
    state.set({ ...state.get(), visit, isEarly: serverTime < appointment.opensAt })
    return visit
  }

  /** In the room the socket brings the news. Elsewhere the server is asked now and then. */
  async function look(): Promise<void> {
    const { visit, form, ending } = state.get()
    const code = visit?.code ?? link
    const isStillWanted = (): boolean =>
      isRunning && state.get().visit?.step === visit?.step && readCode(state.get().form.code) === code
    if (readCode(form.code) !== code || !validate(guest.lookUp.input, { code }).ok) return
    if (ending ? isFinal(ending) : visit?.step === 'room') return

    if (visit?.wasAdmitted) {
      const result = await client.messages()
      if (!result.ok && !isPassing(result) && isStillWanted()) stop(result.code)
      return
    }
    const result = await client.lookUp({ code })
    if (!isStillWanted()) return
    if (!result.ok) {
      // A link that was cut short is told beside the field, on Continue. Asking again would count as guessing.
      if (result.code === 'not_found' && !visit) link = ''
      else if (!isPassing(result)) stop(result.code)
      return
    }
    const { step, firstName } = recognise(code, result.value)
    if (step !== visit?.step) show({})
    const { isEarly } = state.get()
    if (isEarly && step === 'code') goTo('early')
    else if (!isEarly && step === 'early') goTo(firstName ? 'permission' : 'code')
  }

  async function keepLooking(): Promise<void> {
    await look()
    const { visit, isEarly } = state.get()
    const untilOpen =
      visit && isEarly && serverTime ? msBetween(serverTime, visit.appointment.opensAt) : WATCH_MS
    clearTimeout(watch)
    if (isRunning) watch = setTimeout(keepLooking, Math.max(SECOND, Math.min(WATCH_MS, untilOpen)))
  }

  function onMedia(): void {
    const { visit } = state.get()
    const wishes = { microphone: media.get().microphone.isOn, camera: media.get().camera.isOn }
    if (visit?.microphone !== wishes.microphone || visit.camera !== wishes.camera) save(wishes)
  }

  function onStay(): void {
    const { isAdmitted, endedBecause } = stay.get()
    if (!isAt('room')) return
    if (endedBecause) stop(endedBecause)
    else if (isAdmitted && !state.get().visit?.wasAdmitted) save({ wasAdmitted: true })
  }

  function type(changes: Partial<Form>): void {
    const form = { ...state.get().form, ...changes }
    const { visit } = state.get()
    memory.rememberForm(form)
    show({ form, visit: visit?.code === readCode(form.code) ? visit : null })
  }

  async function leaveWaitingRoom(): Promise<void> {
    // The secret stays, in case they were admitted in this very second and the code is still theirs.
    save({ step: 'code', firstName: null })
    end('left')
    const result = await client.leave()
    if (!result.ok && isPassing(result) && state.get().ending === 'left') end('notFreed')
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    client,
    stay,
    type,
    goTo,
    look,
    leaveWaitingRoom,
    start() {
      isRunning = true
      const { visit } = state.get()
      if (visit) adopt(visit)
      const following = [media.subscribe(onMedia), stay.subscribe(onStay)]
      show({})
      void keepLooking()
      return () => {
        isRunning = false
        clearTimeout(watch)
        for (const stopFollowing of following) stopFollowing()
        stay.leave()
      }
    },
    async submit() {
      const typed = validate(guest.enter.input, { ...state.get().form, device: newId() })
      if (!typed.ok) return { fields: typed.fields }
      const { code, firstName } = typed.value
      const result = await client.lookUp({ code })
      if (readCode(state.get().form.code) !== code) return null
      if (result.ok) {
        const { step } = recognise(code, result.value)
        const next = state.get().isEarly ? 'early' : 'permission'
        save({ firstName })
        goTo(step === 'code' ? next : step)
        void keepLooking()
      } else if (result.code === 'not_found' || isPassing(result)) return { fields: {}, refusal: result.code }
      else stop(result.code)
      return null
    },
    async enter() {
      const { visit } = state.get()
      if (!visit?.firstName) return goTo('code')
      const { code, device, firstName } = visit
      const result = await client.enter({ code, device, firstName, consent: true })
      if (result.ok) goTo('room')
      else if (result.code === 'too_early') goTo('early')
      else stop(result.code)
    },
    async cancel() {
      const result = await client.cancel({ code: state.get().visit?.code ?? '' })
      if (result.ok) end('cancelledByYou')
      else if (isPassing(result) || result.code === 'already_started') return result
      else stop(result.code)
      return null
    },
    tryAgain() {
      if (state.get().ending === 'notFreed') void leaveWaitingRoom()
      else show({ ending: null })
    },
    enterAnotherCode() {
      show({ visit: null, ending: null, isEarly: false })
      type({ code: '', consent: false })
    },
  }
}
