import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { network, setAirplaneMode } from '../network'
import { launchApp } from '../phone'
import { disk } from '../replaced/expo-file-system'
import { databases, storedText } from '../replaced/expo-sqlite'
import { willChoose } from '../replaced/pickers'
import { setAppState } from '../replaced/react-native'
import { sharing } from '../replaced/sharing'
import { clinic, launchAs, server } from '../server'
import {
  button,
  eventually,
  field,
  fill,
  gone,
  heading,
  inFront,
  isShown,
  press,
  text,
  wordsOf,
} from '../steps'

const MB = 1024 * 1024

async function choose(source: string, name: string, bytes: Uint8Array) {
  willChoose({ name, bytes })
  await press(source)
}

test('check 9: a 25 MB PDF and a ZIP are both rejected with reasons, and nothing is uploaded', async () => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const { actId } = await clinic.expertise({ from: gp, to: expert })
  const uploads = () =>
    network.requests.filter(({ method, url }) => method === 'PUT' && url.includes('/documents/'))
  await launchAs(gp)
  await press(/^BERNARD Louis/)

  await choose('Add files', 'Scan.pdf', server.pdf({ sizeBytes: 25 * MB }))
  await text(/Scan\.pdf/)
  await text(/The file is larger than 20 MB\./)
  await choose('Add files', 'Notes.zip', server.zip())
  await text(/Notes\.zip/)
  await text(/Only JPEG, PNG, HEIC and PDF files are accepted\./)
  expect(uploads()).toEqual([])
  expect(await clinic.db.selectFrom('documents').select('id').execute()).toEqual([])

  // Good files go, which also shows that an upload would have been seen.
  const ecg = server.pdf({ pages: 3 })
  await choose('Add files', 'Électro [1].pdf', ecg)
  await button('Électro [1].pdf')
  await choose('Take a photo', 'shot.jpg', await server.jpeg())
  await eventually(async () => {
    const { documents } = await must(gp.acts.get({ actId }))
    expect(documents).toMatchObject([{ name: 'Électro [1].pdf' }, { mimeType: 'image/jpeg' }])
  })
  expect(uploads()).toHaveLength(2)
  await eventually(() => expect([...disk.keys()]).toEqual([]))

  await press('Électro [1].pdf')
  await text(/1 (of|\/) 3/)
  await press('Export')
  await press('Export')
  await eventually(() => expect(sharing.files).toMatchObject([{ type: 'application/pdf' }]))
  expect(ecg.equals(sharing.files[0].bytes)).toBe(true)
})

test('an upload that fails out of sight is put to the person, also over an open dialog', async () => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const { actId } = await clinic.expertise({ from: gp, to: expert })
  await launchAs(gp)
  await press(/^BERNARD Louis/)
  let cutUpload: (() => void) | undefined
  network.beforeSending = async ({ method }) =>
    method === 'PUT' &&
    !cutUpload &&
    new Promise((_, reject) => {
      cutUpload = reject
    })
  await choose('Gallery', 'Wound.png', await server.png())
  await button('Cancel Wound.png')
  await press('Back')
  await press('Messages')
  await press(/^New conversation$/)
  await heading('New conversation')

  cutUpload()
  await heading('Upload failed')
  await press('Retry')
  await heading('New conversation')
  await eventually(async () => expect((await must(gp.acts.get({ actId }))).documents).toHaveLength(1))
})

test('check 10: two messages written in airplane mode are queued, then go in order and turn to sent', async () => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { id: conversationId } = await must(paul.chat.createConversation({ professionalId: ana.id }))
  await must(paul.chat.send({ id: randomUUID(), conversationId, body: 'Good morning' }))
  const stored = async () => (await must(ana.chat.messages({ conversationId }))).items.map(({ body }) => body)
  const thread = () =>
    inFront()
      .getAllByText(/^(Good morning|First|Second|Queued|Sent)$/)
      .map(wordsOf)
      .join()
  async function openThread() {
    await press('Messages')
    await press(/^Dr Ana Test/)
    await field('Message')
  }
  await launchAs(paul)
  await openThread()
  await text('Good morning')

  setAirplaneMode(true)
  for (const body of ['First', 'Second']) {
    await fill('Message', body)
    await press('Send')
  }
  await eventually(() => expect(thread()).toBe('Good morning,Sent,First,Queued,Second,Queued'))
  await text(/Chat unavailable/)

  // The queue outlives the app, in a database that has a key.
  setAppState('background')
  await launchApp()
  await openThread()
  await eventually(() => expect(thread()).toBe('Good morning,Sent,First,Queued,Second,Queued'))
  expect([...databases.values()]).toMatchObject([{ key: expect.stringMatching(/[0-9a-f]{64}/) }])
  expect(await stored()).toEqual(['Good morning'])

  setAirplaneMode(false)
  await eventually(() => expect(thread()).toBe('Good morning,Sent,First,Sent,Second,Sent'))
  await gone(/Chat unavailable/)
  expect(await stored()).toEqual(['Good morning', 'First', 'Second'])
})

async function channelWithPhoto() {
  const [owner, ana] = await clinic.verified('paul', 'ana')
  const { id: networkId, conversationId } = await clinic.network({ owner, members: [ana] })
  const { id: documentId } = await clinic.document(owner, null, await server.png(), 'Wound.png')
  await must(
    owner.chat.send({ conversationId, id: randomUUID(), body: 'Day three of the dressing', documentId }),
  )
  return { owner, ana, networkId, conversationId, documentId }
}

test('check 12: the owner removes a member, who loses the channel and its documents', async () => {
  const { owner, ana, conversationId, documentId } = await channelWithPhoto()
  const reads = async () =>
    [await ana.chat.messages({ conversationId }), await ana.documents.get({ documentId })].map(server.outcome)
  expect(await reads()).toEqual(['ok', 'ok'])
  await launchAs(owner)
  await press('Networks')
  await press(/^Heart failure/)

  await press('Manage Dr Ana Test')
  await press('Remove from network')
  await text(/^They lose the channel/)
  await press('Remove from network')
  await text(/\b1 member\b/)
  expect(await reads()).toEqual(['not_found', 'not_found'])
})

test('check 12: a removed member loses the document and the channel that are open on their phone', async () => {
  const { owner, ana, networkId } = await channelWithPhoto()
  await launchAs(ana)
  await press('Networks')
  await press(/^Heart failure/)
  await press('Open channel')
  await text('Day three of the dressing')
  await eventually(() => expect(storedText()).toContain('dressing'))
  await press(/^Wound\.png/)
  await eventually(() => inFront().UNSAFE_getByProps({ accessibilityLabel: 'Wound.png', isDrawn: true }))

  await must(owner.networks.removeMember({ networkId, professionalId: ana.id }))
  await text(/you no longer have access/)
  expect(inFront().queryByLabelText('Wound.png')).toBeNull()
  await press('Back')
  await text('You have no access to this conversation')
  expect(isShown(/dressing|Wound\.png/)).toBe(false)
  await eventually(() => expect(storedText()).not.toMatch(/dressing|Wound\.png/))
})
