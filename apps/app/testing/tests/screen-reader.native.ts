import { expect, jest, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { barrierOf } from '../names'
import { setAirplaneMode } from '../network'
import { launchApp } from '../phone'
import { clinic, launchAs } from '../server'
import { button, eventually, field, heading, press, signIn } from '../steps'

/** The preset's stand-in, of the launch that is running. */
const system = () =>
  jest.mocked(jest.requireActual<typeof import('react-native')>('react-native').AccessibilityInfo)
const spoken = () => system().announceForAccessibilityWithOptions.mock.calls.map(([words]) => words)

test('a refusal is spoken, and a wrong field says why', async () => {
  await launchApp()
  await signIn('nobody@example.test', 'not-the-password')
  await eventually(() => expect(spoken().join()).toMatch(/e-mail.*password/i))

  await signIn('nobody', 'not-the-password')
  await eventually(async () => expect((await field('E-mail')).props.accessibilityHint).toMatch(/address/))
})

test('the reader is taken to each page, hears which tab is current, and is told of going offline', async () => {
  await launchAs(await clinic.professional('ana'))
  for (const page of ['Messages', 'Networks', 'Patients']) {
    await press(page)
    await heading(page)
    const [target, event] = system().sendAccessibilityEvent.mock.calls.at(-1)
    expect([target.props.children[0], event]).toEqual([page, 'focus'])
    expect((await button(page)).props.accessibilityState.selected).toBe(true)
  }
  expect((await button('Home')).props.accessibilityState.selected).toBeUndefined()

  setAirplaneMode(true)
  await eventually(() => expect(spoken()).toContain('Offline'))
})

test('pages stop sliding when the system asks for less motion', async () => {
  await launchAs(await clinic.professional('ana'))
  const animations = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.screenOptions?.animation).map(
      ({ props }) => props.screenOptions.animation,
    )
  expect(new Set(animations())).toEqual(new Set(['default']))

  for (const [event, listener] of system().addEventListener.mock.calls)
    if (event === 'reduceMotionChanged') listener(true)
  await eventually(() => expect(new Set(animations())).toEqual(new Set(['none'])))
})

test('the check that every native test makes finds a control without a name', async () => {
  await launchApp()
  const { type, props } = await button('Show password')
  const unnamed = { type, props: { ...props, accessibilityLabel: undefined }, children: [] }
  expect(barrierOf(unnamed)).toBe('A control without a name')
})
