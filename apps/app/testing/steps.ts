import { jest } from '@jest/globals'
import { screen, userEvent, waitFor, within } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import { checkViews, layOut, openModals } from './views'

type Name = string | RegExp

/** Tries until it holds. A failure lists what the screen says, in place of its whole tree. */
export function eventually<Value>(check: () => Value): Promise<Value> {
  function onTimeout(error: Error): Error {
    const message = `${error.message.replace(/\n\n.{0,6}<[\s\S]*/, '')}\n\nOn screen: ${onScreen().join(' | ')}`
    return Object.assign(error, { stack: error.stack?.replace(error.message, () => message), message })
  }
  function attempt(): Value {
    checkViews()
    layOut()
    return check()
  }
  return waitFor(attempt, { interval: 25, onTimeout })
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
export const role = (kind: string, name: Name) => eventually(() => inFront().getByRole(kind, { name }))
export const button = (name: Name) => role('button', name)
export const heading = (name: Name) => role('heading', name)
export const field = (label: Name) => eventually(() => inFront().getByLabelText(label))
export const text = (shown: Name) => eventually(() => inFront().getByText(shown))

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
  await userEvent.press(await eventually(() => inFront().getByRole(kind, { name, disabled: false })))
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
