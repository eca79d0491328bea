import { type Cluster, openCluster } from '../../apps/server/testing/processes/cluster'
import { findPostgres } from '../../scripts/programs/postgres'
import { test as base, expect, expectExchange, inCall, watchFor } from '../support/media'

const test = base.extend<{ cluster: Cluster }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  cluster: async ({}, use) => {
    const cluster = await openCluster()
    await use(cluster)
    await cluster.close()
  },
  clinic: ({ cluster }, use) => use(cluster.clinic),
})

test.skip(!findPostgres(), 'It needs PostgreSQL')

test('picture and sound go on while the server of one party is killed', async ({ book, clinic, cluster }) => {
  const visit = await book()
  const { doctor, guest } = await inCall(visit)
  const troubles = await Promise.all([doctor, guest].map((party) => watchFor(party, /Reconnecting…/)))
  const seats = () =>
    clinic.db.selectFrom('callSeats').select(['partyId', 'lineId', 'ended']).orderBy('seq').execute()
  const before = await seats()

  await cluster.running()[0].stop('SIGKILL')
  await expectExchange(doctor, guest)

  // Each socket of a path goes to the next server, so exactly one party comes back on a new line.
  const moved = async () => (await seats()).filter(({ lineId }, at) => lineId && lineId !== before[at].lineId)
  await expect.poll(moved).toHaveLength(1)
  await expectExchange(doctor, guest)
  expect(await seats()).toMatchObject(before.map(({ partyId }) => ({ partyId, ended: null })))
  expect((await clinic.auditActions(visit.actId)).filter((action) => /joined|left/.test(action))).toEqual([
    'joined',
    'joined',
  ])
  for (const seen of troubles) expect(await seen()).toEqual([])
  expect(cluster.complaints()).toEqual([])
})
