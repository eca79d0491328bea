import { setTimeout as pause } from 'node:timers/promises'
import { jest } from '@jest/globals'
import { screen, userEvent, within } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import { allViews, checkViews, layOut, openModals } from './views'

type Name = string | RegExp

const PAUSE_MS = 50
/** Patience is counted in tries, since Babel can hold the thread for many seconds when a screen first loads. */
const TRIES = 300

/** Tries until it holds. A failure lists what the screen says. */
export async function eventually<Value>(check: () => Value): Promise<Awaited<Value>> {
  const failure = new Error()
  for (let tries = 1; ; tries++) {
    try {
      const views = allViews()
      checkViews(views)
      layOut(views)
      return await check()
    } catch (error) {
      if (tries < TRIES) await pause(PAUSE_MS)
      else {
        const [reason] = String(error).split(/\n\n.{0,6}</)
        const message = `${reason}\n\nOn screen: ${onScreen().join(' | ')}`
        throw Object.assign(failure, { message, stack: `${message}\n${failure.stack}` })
      }
    }
  }
}

/** The library's own `getBy…` prints the whole tree at every miss, which is most of what a wait would cost. */
function only(what: string, find: () => ReactTestInstance[]): Promise<ReactTestInstance> {
  return eventually(() => {
    const [first, ...others] = find()
    if (!first || others.length > 0) throw new Error(`Found ${first ? 'more than one' : 'no'} ${what}`)
    return first
  })
}

function onScreen(): string[] {
  const labels = inFront().queryAllByLabelText(/./)
  return [
    ...inFront().queryAllByText(/./).map(wordsOf),
    ...labels.map(({ props }) => `[${props['aria-label'] ?? props.accessibilityLabel}]`),
  ]
}

/** What a person can reach: the topmost dialog if there is one. Pages behind the one in front are left out. */
export function inFront(): ReturnType<typeof within> {
  return within(openModals().at(-1) ?? screen.UNSAFE_root)
}

/** Each of these waits for exactly one match. */
export const role = (kind: string, name: Name) =>
  only(`${kind} ${name}`, () => inFront().queryAllByRole(kind, { name }))
export const button = (name: Name) => role('button', name)
export const heading = (name: Name) => role('heading', name)
export const field = (label: Name) => only(`field ${label}`, () => inFront().queryAllByLabelText(label))
export const text = (shown: Name) => only(`text ${shown}`, () => inFront().queryAllByText(shown))

export const isShown = (shown: Name): boolean => inFront().queryAllByText(shown).length > 0

export async function gone(shown: Name): Promise<void> {
  await eventually(() => {
    if (isShown(shown)) throw new Error(`Still shown: ${shown}`)
  })
}

/** The words in an element, in reading order. */
export function wordsOf(element: ReactTestInstance | string): string {
  if (typeof element === 'string') return element
  return element.children.map(wordsOf).filter(Boolean).join(' ')
}

/** Waits until the control is enabled, then taps it. */
export async function press(name: Name, kind = 'button'): Promise<void> {
  const enabled = () => inFront().queryAllByRole(kind, { name, disabled: false })
  await userEvent.press(await only(`enabled ${kind} ${name}`, enabled))
}

export async function fill(label: Name, value: string): Promise<void> {
  await userEvent.paste(await field(label), value)
}

/** The label of the field to which the app last gave the focus. */
export function focused(): string | undefined {
  const { TextInput } = jest.requireActual<typeof import('react-native')>('react-native')
  const [input] = jest.mocked(TextInput.prototype.focus).mock.contexts.slice(-1) as ReactTestInstance[]
  return input?.props['aria-label']
}

export async function signIn(email: string, password: string): Promise<void> {
  await fill('E-mail', email)
  await fill('Password', password)
  await press('Sign in')
}
