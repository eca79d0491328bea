import { expect, test } from '@jest/globals'
import { MINUTE } from '@telemed/domain/time'
import { isHiddenFromAccessibility } from '@testing-library/react-native'
import { network } from '../network'
import { launchApp } from '../phone'
import { PLATFORM } from '../replace'
import { disk } from '../replaced/expo-file-system'
import { audio } from '../replaced/incall-manager'
import { willChoose } from '../replaced/pickers'
import { pressBack, system } from '../replaced/react-native'
import { sharing } from '../replaced/sharing'
import { clinic, launchAs, server } from '../server'
import { button, eventually, field, fill, heading, inFront, press, text } from '../steps'

test('no copy of a document outlasts its use, nor a crash in the middle of it', async () => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  await clinic.expertise({ from: gp, to: expert })
  const name = `ECG [2] ${'é'.repeat(140)}.pdf`
  await launchAs(gp)
  await press(/^BERNARD Louis/)
  willChoose({ name, bytes: server.pdf() })
  await press('Add files')
  await button(/^ECG.+pdf$/)
  await eventually(() => expect([...disk.keys()]).toEqual([]))

  const { setTimeout: later } = globalThis
  const inAMinute = []
  globalThis.setTimeout = (callback, ms, ...rest) =>
    ms === MINUTE ? inAMinute.push(callback) : later(callback, ms, ...rest)
  async function exportIt(times: number) {
    await press('Export')
    await heading(/^Export/)
    expect(sharing.files).toHaveLength(times - 1)
    await press('Export')
    await eventually(() => expect(sharing.files).toHaveLength(times))
  }
  await press(/^ECG.+pdf$/)
  await exportIt(1)
  const shared = () =>
    [...disk.keys()].map((path) => path.split('/').at(-1)).filter((one) => one.startsWith('ECG'))
  expect(shared()).toEqual([expect.stringMatching(/^ECG _2_ é{48}\.pdf$/)])
  // The other app has a minute to read it.
  for (const callback of inAMinute) callback()
  expect(shared()).toEqual([])

  // The app dies with a file shared, and a photo still on its way.
  await exportIt(2)
  await press('Back')
  network.beforeSending = ({ method }) => new Promise((resolve) => method === 'PUT' || resolve(null))
  willChoose({ name: 'shot.jpg', bytes: await server.jpeg() })
  await press('Take a photo')
  await eventually(() => expect(disk.size).toBe(2))
  await launchApp()
  expect([...disk.keys()]).toEqual([])
})

test('every list can be pulled to read it again', async () => {
  const gp = await clinic.professional('paul')
  const { id } = await clinic.patient(gp)
  await launchAs(gp)
  const control = () =>
    inFront().UNSAFE_getAllByType('RCTScrollView').filter(isReachable).at(-1).props.refreshControl.props
  const isReachable = (view) => !isHiddenFromAccessibility(view)

  for (const [tab, path] of [
    ['Home', '/api/home'],
    ['Messages', '/api/conversations'],
    ['Networks', '/api/networks'],
    ['Patients', '/api/patients/search'],
  ]) {
    await press(tab)
    await heading(tab === 'Home' ? 'Today' : tab)
    let release: (value: unknown) => void
    const held = new Promise((resolve) => {
      release = resolve
    })
    const asked = []
    network.beforeSending = ({ url }) => asked.push(url) && held
    control().onRefresh()
    await eventually(() =>
      expect([control().refreshing, asked.join()]).toEqual([true, expect.stringContaining(path)]),
    )
    // Behind the server's back, so that no hint tells the app.
    if (tab === 'Patients')
      await clinic.db.updateTable('patients').set({ firstName: 'Lucien' }).where('id', '=', id).execute()
    release(null)
    await eventually(() => expect(control().refreshing).toBe(false))
  }
  await text(/^BERNARD Lucien/)
})

test('a patient hears the test sound at the loudspeaker, and Back steps out of their pages', async () => {
  const gp = await clinic.professional('ana')
  const { code } = await server.consultation(clinic, { from: gp })
  const back = async (label: RegExp) => (PLATFORM === 'android' ? pressBack() : press(label))
  await launchApp(`telemed://join#${code}`)
  await press(/help/i)
  await eventually(() => expect(inFront().queryByLabelText('Your code')).toBeNull())
  await back(/back/i)
  await field('Your code')
  expect(system.appState).toBe('active')

  await fill('Your first name', 'Odette')
  await press(/^I agree/, 'checkbox')
  await press('Continue')
  await press('Turn on camera and microphone')
  await press(/^Play/)
  await eventually(() => expect(audio).toEqual({ route: 'loudspeaker', isRinging: true }))
  await eventually(() => expect(audio).toEqual({ route: 'loudspeaker', isRinging: false }))
})
