import { must } from '@telemed/client/result'
import { pdf, zip } from '../../apps/server/testing/files'
import { chooseFiles, documentRow, watchUploads } from '../support/documents'
import { expect, test } from '../support/test'

test('a 25 MB PDF and a ZIP are both rejected with reasons, and nothing is uploaded', async ({
  clinic,
  visit,
}) => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const { actId } = await clinic.expertise({ from: gp, to: expert })
  const page = await visit(gp, `/acts/${actId}`)
  const uploads = watchUploads(page)
  const refusal = (name: string) => page.getByRole('alert').filter({ hasText: name })

  await chooseFiles(page, {
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    buffer: pdf({ sizeBytes: 25 * 1024 * 1024 }),
  })
  await chooseFiles(page, { name: 'Notes.zip', mimeType: 'application/zip', buffer: zip() })

  await expect(refusal('Notes.zip')).toContainText('Only JPEG, PNG, HEIC and PDF files are accepted.')
  await expect(refusal('Scan.pdf')).toContainText('The file is larger than 20 MB.')
  expect(uploads).toEqual([])
  expect(await clinic.db.selectFrom('documents').select('id').execute()).toEqual([])

  // A file right at the limit goes, which also shows that an upload would have been seen.
  await chooseFiles(page, { name: 'ECG.pdf', buffer: pdf({ sizeBytes: 20 * 1024 * 1024 }) })
  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
  expect(uploads).toHaveLength(1)
  expect((await must(gp.acts.get({ actId }))).documents).toMatchObject([{ name: 'ECG.pdf' }])
})
