import type { DocumentView } from '@telemed/contract/documents'
import type { Member } from '../../apps/server/testing/clinic'
import { button } from './steps'
import { test as base, expect } from './test'

export { expect }

interface Fixtures {
  gp: Member
  patient: { id: string }
  /** Opens the patient's file. */
  openFile(): Promise<void>
  /** Stores a document in the patient's file, and opens it in the viewer. */
  view(bytes: Buffer, name: string): Promise<DocumentView>
}

/** `page` is signed in as a GP with one patient. */
export const test = base.extend<Fixtures>({
  gp: async ({ clinic }, use) => use(await clinic.professional('gp')),
  patient: async ({ clinic, gp }, use) => use(await clinic.patient(gp)),
  page: async ({ visit, gp }, use) => use(await visit(gp, 'about:blank')),
  openFile: ({ page, patient }, use) =>
    use(async () => {
      await page.goto(`/patients/${patient.id}`)
      await expect(button(page, 'Add files')).toBeVisible()
    }),
  view: ({ page, clinic, gp, patient }, use) =>
    use(async (bytes, name) => {
      const document = await clinic.document(gp, patient.id, bytes, name)
      await page.goto(`/documents/${document.id}`)
      return document
    }),
})
