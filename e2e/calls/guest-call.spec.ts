import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { joinRoom } from '../../apps/server/testing/features/consultations'
import { jpeg, pdf, png, quadrants, UPRIGHT, zip } from '../../apps/server/testing/files'
import { drawnPage } from '../support/documents'
import { enterWaitingRoom, guestCall } from '../support/guest'
import { test as base, expect, openTracks, stored } from '../support/guest-test'
import { button, cutOff, field, text, title } from '../support/steps'

/** `page` is a guest who has been admitted. The doctor is a seat in the room, without media. */
const test = base.extend<{ booked: { actId: string; code: string; patientId: string } }>({
  booked: async ({ book }, use) => use(await book()),
  page: async ({ booked: { actId, code }, clinic, gp, phone }, use) => {
    const page = await phone(code)
    await enterWaitingRoom(page)
    const seat = await joinRoom(clinic, gp.calls.ticket({ actId }))
    await expect(text(page, 'Dr Ana Test is here')).toBeVisible()
    // The call starts by itself, also for someone who is reading the help.
    await button(page, 'I need help').click()
    await must(gp.calls.admit({ actId, partyId: seat.parties().find(({ role }) => role === 'guest').id }))
    await expect(guestCall(page)).toBeVisible()
    await use(page)
    seat.socket.close()
  },
})

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Choose a file').click()
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' })
}

test('mute and camera-off outlast a reload and a rejoin, and the end leaves nothing behind', async ({
  page,
  booked,
  gp,
}) => {
  await button(page, 'Mute').click()
  await button(page, 'Turn camera off').click()
  await page.reload()
  await expect(page.getByRole('group', { name: 'Dr Ana Test' })).toBeVisible()
  await expect(text(page, 'Nobody can hear you.')).toBeVisible()
  expect(await openTracks(page)).toEqual([])

  await button(page, 'Turn camera on').click()
  await expect.poll(() => openTracks(page)).toEqual(['video'])
  await button(page, 'Hang up').click()
  await expect(title(page, 'You have left the call')).toBeVisible()
  expect(await openTracks(page)).toEqual([])
  await page.reload()
  await button(page, 'Rejoin').click()
  await expect(page.getByRole('group', { name: 'Dr Ana Test' })).toBeVisible()
  await expect(button(page, 'Unmute')).toBeVisible()

  await must(gp.acts.complete({ actId: booked.actId, report: 'Well.' }))
  await expect(title(page, 'Your appointment is over')).toBeVisible()
  expect(await openTracks(page)).toEqual([])
  expect(await stored(page)).toEqual({})
})

test('what was not sent outlasts hanging up, and the device forgets it all once the act is closed', async ({
  page,
  booked: { actId },
  gp,
}) => {
  async function writeAndHangUp(message: string) {
    await button(page, 'Messages').click()
    await field(page, 'Your message').fill(message)
    await button(page, 'Back to the call').click()
    await button(page, 'Hang up').click()
    await expect(page.getByRole('status').first()).toContainText(message)
  }
  const mend = await cutOff(page, '/api/guest/documents/**')
  await button(page, 'Send a photo').click()
  await chooseFile(page, 'Rash.jpg', await jpeg())
  await expect(page.getByRole('alert')).toContainText('Not sent')
  await button(page, 'Back to the call').click()
  await writeAndHangUp('I also feel dizzy')
  mend()
  await button(page, 'Try again').click()
  const sent = async () => (await must(gp.calls.messages({ actId }))).items
  await expect.poll(sent).toMatchObject([{ document: { name: 'Rash.jpg' } }])
  await page.reload()
  await button(page, 'Send').click()
  await expect(text(page, 'Your message was sent.')).toBeVisible()
  expect(await sent()).toMatchObject([{}, { body: 'I also feel dizzy' }])

  await button(page, 'Rejoin').click()
  await writeAndHangUp('And my knee')
  await must(gp.acts.complete({ actId, report: 'Well.' }))

  await expect(title(page, 'Your appointment is over')).toBeVisible({ timeout: 30_000 })
  await expect(page.getByRole('status')).toHaveText(/telephone the practice\.\s+And my knee/)
  expect(await stored(page)).toEqual({})
})

test('messages go both ways, and one whose answer was lost is sent once', async ({
  page,
  booked: { actId },
  gp,
}) => {
  await must(gp.calls.send({ actId, id: randomUUID(), body: 'Can you hear me?' }))
  await button(page, 'Read the message from Dr Ana Test').click()
  await expect(page.getByRole('log')).toContainText('Can you hear me?')

  const mend = await cutOff(page, '/api/guest/messages', 'answer')
  await field(page, 'Your message').fill('Not <b>well</b>')
  await button(page, 'Send').click()
  await expect(page.getByRole('alert')).toContainText('Not sent')
  mend()
  await button(page, 'Send').click()

  await expect(field(page, 'Your message')).toHaveValue('')
  await expect(page.getByRole('log')).toContainText('Not <b>well</b>')
  expect((await must(gp.calls.messages({ actId }))).items).toMatchObject([
    {},
    { authorName: 'Odette', body: 'Not <b>well</b>' },
  ])
  await button(page, 'Back to the call').click()
  await expect(button(page, 'Hang up')).toBeVisible()
  await expect(button(page, /^Read the message/)).toBeHidden()

  // A double tap on the way back does not end the call.
  await button(page, 'Messages').click()
  await button(page, 'Back to the call').dblclick({ position: { x: 300, y: 30 } })
  await expect(page.getByRole('heading', { name: 'Send a photo or a PDF' })).toBeVisible()
})

test('a photo reaches the doctor whole, also after a failure, and a ZIP is refused by name', async ({
  page,
  booked: { actId },
  gp,
}) => {
  const photo = await jpeg()
  await button(page, 'Send a photo').click()
  await chooseFile(page, 'results.pdf', zip())
  await expect(page.getByRole('alert')).toHaveText(/results\.pdf\s+Only photos and PDFs/)

  const mend = await cutOff(page, '/api/guest/documents/**')
  await chooseFile(page, 'Éruption n°2.jpg', photo)
  await expect(page.getByRole('alert')).toContainText('Not sent')
  mend()
  await button(page, 'Try again').click()
  await expect(text(page, /Éruption n°2\.jpg\s+Sent\./)).toBeVisible()

  const { items } = await must(gp.calls.messages({ actId }))
  expect(items).toMatchObject([{ authorName: 'Odette', document: { name: 'Éruption n°2.jpg' } }])
  const content = await must(gp.documents.content({ documentId: items[0].document.id }))
  expect(Buffer.from(await content.arrayBuffer())).toEqual(photo)
})

test('a shared photo and PDF open, and pdf.js loads only then', async ({
  page,
  booked: { actId, patientId },
  clinic,
  gp,
}) => {
  const prescription = pdf({ pages: 2 })
  for (const [bytes, name] of [
    [await png(), 'Rash.png'],
    [prescription, 'Prescription.pdf'],
  ] as const) {
    const { id: documentId } = await clinic.document(gp, patientId, bytes, name)
    await must(gp.calls.send({ actId, id: randomUUID(), documentId }))
  }
  await button(page, 'Messages').click()
  await button(page, 'Open Rash.png').click()
  await expect
    .poll(async () => quadrants(await page.getByRole('img', { name: 'Rash.png' }).screenshot()))
    .toEqual(UPRIGHT)
  await button(page, 'Close').click()

  const scripts = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((name) => /\.m?js/.test(name)),
    )
  expect((await scripts()).sort()).toEqual([
    expect.stringMatching(/guest-\w+\.js$/),
    expect.stringMatching(/\/warm-up\.js$/),
  ])
  await button(page, 'Open Prescription.pdf').click()
  await drawnPage(page, 2)
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()])
  expect(saved.suggestedFilename()).toBe('Prescription.pdf')
  expect(await readFile(await saved.path())).toEqual(prescription)
})

test('a server that stays away gives “Reconnecting…”, then a Rejoin that works', async ({ page, clinic }) => {
  await clinic.restart(async () => {
    await expect(text(page, 'Reconnecting…')).toBeVisible()
    await expect(title(page, 'The connection was lost')).toBeVisible({ timeout: 45_000 })
    await button(page, 'Rejoin').click()
    await expect(title(page, 'Cannot start call')).toBeVisible()
    expect(await openTracks(page)).toEqual([])
  })

  await button(page, 'Try again').click()
  await expect(text(page, 'Nobody else is in the call just now.')).toBeVisible()
})
