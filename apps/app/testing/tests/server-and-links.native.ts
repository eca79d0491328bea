import { once } from 'node:events'
import { createServer } from 'node:http'
import { afterEach, expect, test } from '@jest/globals'
import { network } from '../network'
import { closeApp, launchApp } from '../phone'
import { PLATFORM } from '../replace'
import { keychain } from '../replaced/expo-secure-store'
import { databases, storedText } from '../replaced/expo-sqlite'
import { openLink, pressBack, setAppState } from '../replaced/react-native'
import { clinic, launchAs, server } from '../server'
import { eventually, field, fill, heading, isShown, press, signIn, text } from '../steps'

const hostOf = (url: string) => url.replace('http://', '')
const sentTo = (url: string) =>
  JSON.stringify(network.requests.filter((request) => request.url.startsWith(`${url}/`)))

let stop = (): unknown => {}
afterEach(async () => {
  await closeApp()
  await stop()
  stop = () => {}
})

async function otherClinic() {
  const other = await server.openClinic(process.env.TELEMED_TEST_POSTGRES ? 'postgres' : 'embedded')
  stop = other.close
  return other
}

test('the first start asks for the server, names what is wrong with an address, and takes a pasted invitation', async () => {
  const { code } = await server.consultation(clinic, { from: await clinic.professional('ana') })
  const site = createServer((_, response) => response.end('<html>')).listen(0, '127.0.0.1')
  await once(site, 'listening')
  stop = () => site.close()
  process.env.EXPO_PUBLIC_SERVER_URL = ''
  await launchApp()
  async function enter(address: string) {
    await fill('Server address', address)
    await press('Continue')
  }

  await enter('ana@care.example.org')
  await text(/^This is not a web address/)
  await enter('http://care.example.org')
  await text(/^This address is not encrypted/)
  expect(network.requests).toEqual([])
  await enter(`http://127.0.0.1:${site.address().port}`)
  await text(/it is not Telemed/)
  await enter(`https://${hostOf(clinic.url)}`)
  await text(/^No server with a valid certificate/)

  await enter(` ${hostOf(clinic.url)}/join#${code} `)
  expect((await field('Your code')).props.value.replace(' ', '')).toBe(code)
})

test('a link to another server changes nothing until it is confirmed, and then nothing is carried over', async () => {
  const other = await otherClinic()
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  process.env.EXPO_PUBLIC_SERVER_URL = ''
  await launchApp(`telemed://?server=${hostOf(clinic.url)}`)
  await text(/^Only change to a server that you know/)
  expect(network.requests).toEqual([])
  await press('Continue')
  await text(`Server: ${hostOf(clinic.url)}`)
  await signIn(gp.email, server.PASSWORD)
  await eventually(() => expect(storedText()).toContain('Bernard'))
  const token = keychain.get('token').value

  const link = `${other.url}/reset#token=theirs`
  openLink(link)
  await heading('This link is for another server')
  await press('Stay here')
  await heading('Today')
  expect(sentTo(other.url)).toBe('[]')

  openLink(link)
  await press('Change server')
  await field(/^New password/)
  expect(storedText()).not.toContain('Bernard')
  expect(keychain.get('token').value).toBe('')
  expect(server.outcome(await clinic.withToken(token).sessions.current())).toBe('signed_out')

  await launchApp()
  await text(`Server: ${hostOf(other.url)}`)
  expect(sentTo(clinic.url)).toContain(token)
  expect(sentTo(other.url)).toContain('/api/instance')
  expect(sentTo(other.url)).not.toContain(token)
})

test('a token is dropped by a build for another server, and by a new installation', async () => {
  const other = await otherClinic()
  await launchAs(await clinic.professional('paul'))
  const token = keychain.get('token').value
  openLink(`${other.url}/join#ABCD2345`)
  await text('Open the link in a browser instead.')
  expect(isShown('Change server')).toBe(false)

  process.env.EXPO_PUBLIC_SERVER_URL = other.url
  await launchAs(await other.professional('nina'))
  expect(sentTo(other.url)).not.toContain(token)

  // Removing the app from an iPhone deletes its files, and leaves its keychain.
  await closeApp()
  databases.clear()
  await launchApp()
  await heading('Sign in')
})

test('links open an act, an invitation and a reset, from cold or warm, and wait for the sign-in', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const { code } = await server.consultation(clinic, { from: ana })
  const goBack = async () => (PLATFORM === 'android' ? pressBack() : press('Back'))

  await launchApp(`${clinic.url}/acts/${actId}`)
  await signIn(gp.email, server.PASSWORD)
  await text(server.QUESTION)
  await goBack()
  await heading('Today')

  // The same link again, on top of a form that keeps what was typed.
  openLink('telemed://patients/new')
  await fill(/^First name/, 'Odile')
  openLink(`${clinic.url}/acts/${actId}`)
  await text(server.QUESTION)
  await goBack()
  expect((await field(/^First name/)).props.value).toBe('Odile')

  setAppState('background')
  await launchApp(`telemed://acts/${actId}`)
  await text(server.QUESTION)
  openLink('telemed://messages')
  await heading('Messages')

  openLink(`${clinic.url}/reset#token=abc`)
  await field(/^New password/)
  openLink(`${clinic.url}/join#${code}`)
  expect((await field('Your code')).props.value.replace(' ', '')).toBe(code)
})
