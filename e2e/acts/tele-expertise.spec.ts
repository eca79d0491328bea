import type { Locator } from '@playwright/test'
import { QUESTION } from '../../apps/server/testing/clinic'
import { fixture, hasSamples, pdf, sample } from '../../apps/server/testing/files'
import {
  auditTrail,
  button,
  choose,
  confirmed,
  field,
  fill,
  signIn,
  text,
  title,
  writeRequest,
} from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const OPINION = 'Atrial fibrillation. Start apixaban 5 mg twice a day.'

const madeFiles = () => [fixture('upright.heic'), pdf()]
const realFiles = () => [sample('heic/iphone_13_pro_max.HEIC'), sample('pdf/scan_francais.pdf')]
const STORIES = [
  { name: 'at desktop width', files: madeFiles },
  { name: 'at phone width', files: madeFiles, device: PHONE },
  ...(hasSamples ? [{ name: 'with a real iPhone photo and a real scan', files: realFiles }] : []),
]

/** Whether an image or a canvas holds more than one colour. */
const isDrawn = (picture: Locator) =>
  picture.evaluate((source: HTMLImageElement) => {
    const pen = new OffscreenCanvas(200, 200).getContext('2d')
    pen.drawImage(source, 0, 0, 200, 200)
    return new Set(new Uint32Array(pen.getImageData(0, 0, 200, 200).data.buffer)).size > 1
  })

for (const { name, files, device } of STORIES) {
  test(`a GP asks a cardiologist, who reads the documents and answers, ${name}`, async ({
    clinic,
    visit,
  }) => {
    const paul = await clinic.professional('paul')
    const ana = await clinic.professional('ana', { competences: ['cardiology'] })
    const [gp, expert] = await Promise.all([visit(null, '/', device), visit(ana, '/', device)])
    await expect(text(expert, 'Nothing waiting')).toBeVisible()

    await test.step('the GP creates a patient and sends the request', async () => {
      await signIn(gp, paul.email)
      await button(gp, 'New act').click()
      await button(gp, 'Add patient').click()
      await fill(gp, { 'Last name': 'Bernard', 'First name': 'Louis', 'Birth date': '12/03/1952' })
      await choose(gp.getByRole('radiogroup', { name: 'Sex' }), /^Male/)
      await button(gp, 'Save').click()

      await writeRequest(gp, 'cardio', 'Dr Ana Test')
      const [photo, scan] = files()
      const [chooser] = await Promise.all([gp.waitForEvent('filechooser'), button(gp, 'Add files').click()])
      await chooser.setFiles([
        { name: 'Ankle.HEIC', mimeType: '', buffer: photo },
        { name: 'ECG.pdf', mimeType: 'application/pdf', buffer: scan },
      ])
      await expect(text(gp, 'Documents · 2 of 10')).toBeVisible({ timeout: 60_000 })
      await button(gp, 'Send request').click()
      await expect(text(gp, 'Waiting for Dr Ana Test')).toBeVisible()
    })

    await test.step('the expert is told without a reload, and reads both documents', async () => {
      await expect(button(expert, 'Notifications, 1 unread')).toBeVisible()
      await button(expert, /^BERNARD Louis.*Urgent.*Opinion for Dr Paul Test/).click()
      await expect(title(expert, 'BERNARD Louis')).toBeVisible()
      await expect(text(expert, QUESTION)).toBeVisible()

      await button(expert, /^Ankle\.HEIC/).click()
      await expect.poll(() => isDrawn(expert.locator('img[src*="/preview"]'))).toBe(true)
      await button(expert, 'Back').click()
      await button(expert, /^ECG\.pdf/).click()
      await expect.poll(() => isDrawn(expert.locator('canvas').first())).toBe(true)
      await expert.goBack()
    })

    await test.step('the expert answers, and the GP closes the act', async () => {
      await button(expert, 'Accept').click()
      await expect(text(gp, 'Dr Ana Test accepted, and will answer')).toBeVisible()
      await button(expert, 'Answer').click()
      await field(expert, 'Your opinion').fill(OPINION)
      await confirmed(expert, 'Sign and send', 'Sign')
      await expect(text(expert, 'Your opinion was sent to Dr Paul Test')).toBeVisible()

      await expect(text(gp, OPINION)).toBeVisible()
      await button(gp, 'Close act').click()
      await expect(text(gp, 'You closed this act')).toBeVisible()
      await expect(text(expert, 'Dr Paul Test closed this act')).toBeVisible()
    })

    // Each opened the act once, though both pages read it again at every step.
    expect((await auditTrail(gp)).sort()).toEqual(
      [
        'Created: Dr Paul Test',
        'Document added: Dr Paul Test · Ankle.HEIC',
        'Document added: Dr Paul Test · ECG.pdf',
        'Viewed: Dr Paul Test',
        'Viewed: Dr Ana Test',
        'Document viewed: Dr Ana Test · Ankle.HEIC',
        'Document viewed: Dr Ana Test · ECG.pdf',
        'Accepted: Dr Ana Test',
        'Answered: Dr Ana Test',
        'Report signed: Dr Ana Test',
        'Closed: Dr Paul Test',
      ].sort(),
    )
    await expert.goBack()
    await expect(text(expert, 'Nothing waiting')).toBeVisible()
    await expect(button(expert, 'Notifications')).toBeVisible()
  })
}
