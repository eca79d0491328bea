import { pdf } from '../../apps/server/testing/files'
import { type Cluster, openCluster } from '../../apps/server/testing/processes/cluster'
import { findPostgres, type Cluster as Postgres, startPostgres } from '../../scripts/programs/postgres'
import { bubbles, pair, say, stored, write } from '../support/chat'
import { chooseFiles, documentRow } from '../support/documents'
import { button, field, signIn, text, title } from '../support/steps'
import { test as base, expect } from '../support/test'

const test = base.extend<{ postgres: Postgres; cluster: Cluster }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  postgres: async ({}, use) => {
    const postgres = await startPostgres()
    await use(postgres)
    await postgres.stop()
  },
  cluster: async ({ postgres }, use) => {
    const cluster = await openCluster({ DATABASE_URL: postgres.url }, 1)
    await use(cluster)
    await cluster.close()
  },
  clinic: ({ cluster }, use) => use(cluster.clinic),
})

test.skip(!findPostgres(), 'It needs PostgreSQL')

test('while the database is down nobody is signed out and nothing is lost, and all goes on once it is back', async ({
  clinic,
  cluster,
  postgres,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  await say(paul, id, 'Good morning')
  const patient = await clinic.patient(paul)
  const [chat, file, form, stranger] = await Promise.all([
    visit(paul, path),
    visit(paul, `/patients/${patient.id}`),
    visit(paul, `/new-act/expertise/${patient.id}`),
    visit(null),
  ])
  await expect(bubbles(chat)).toHaveCount(1)
  await expect(button(file, 'Add files')).toBeVisible()
  await expect(field(form, 'Question')).toBeVisible()
  await expect(title(stranger, 'Sign in')).toBeVisible()

  await postgres.halt('crash')
  await signIn(stranger, ana.email)
  await expect(text(stranger, 'Sign-in unavailable, retry')).toBeVisible()
  await write(chat, 'First')
  await write(chat, 'Second')
  await field(form, 'Question').fill('Written during the outage')
  await chooseFiles(file, { name: 'ECG.pdf', buffer: pdf() })
  const failure = file.getByRole('alert').filter({ hasText: 'ECG.pdf' })
  await expect(failure).toContainText('The service is unavailable for the moment.')
  await Promise.all([chat.reload(), form.reload()])
  await expect(bubbles(chat)).toHaveText([/Good morning/, /^First.*Queued$/, /^Second.*Queued$/])
  await expect(field(form, 'Question')).toHaveValue('Written during the outage')

  await postgres.start()
  await button(file, 'Retry').last().click()
  await expect(documentRow(file, 'ECG.pdf')).toBeVisible()
  await button(stranger, 'Retry').click()
  await expect(title(stranger, 'Today')).toBeVisible()
  // The socket's longest wait is 15 seconds.
  await expect(bubbles(chat)).toHaveText([/Good morning/, /^First.*Sent$/, /^Second.*Sent$/], {
    timeout: 40_000,
  })
  expect(await stored(ana, id)).toEqual(['Good morning', 'First', 'Second'])
  await expect
    .poll(async () => JSON.stringify(await clinic.db.selectFrom('drafts').select('content').execute()), {
      timeout: 40_000,
    })
    .toContain('Written during the outage')
  expect(cluster.complaints()).toEqual([])
})
