import { api, namedEndpoints } from '@telemed/contract/api'
import { MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { buildScene } from '#testing/access/scene'
import { ACCESS } from '#testing/access/table'
import { ALL_PLANTED, PLANTED } from '#testing/leaks/planted'
import { openWatchedClinic } from '#testing/leaks/watched-clinic'

/** Every endpoint must have a row in the access table, so a new one is covered here without a word. */
test('no endpoint lets planted data out: not when it crashes, is given it in any field, or succeeds', async () => {
  const { clinic, bugsnag, equip, leaks, unchecked, whileCrashing } = await openWatchedClinic()
  const crashedAt = []

  for (const [name, endpoint] of namedEndpoints(api)) {
    const [answers, inputFor = () => ({}), file] = ACCESS[name]
    const scene = await buildScene(clinic)
    const { firstName, lastName, insuranceNumber: healthInsuranceNumber } = PLANTED
    await clinic.db
      .updateTable('patients')
      .set({ firstName, lastName, healthInsuranceNumber })
      .where('ownerId', '=', scene.requester.id)
      .execute()
    await clinic.db
      .updateTable('documents')
      .set({ name: PLANTED.fileName })
      .where('id', '=', scene.documentId)
      .execute()
    await equip(scene.requester, scene.expert, scene.nurse)

    const caller = scene.callers[Object.keys(answers).findLast((kind) => answers[kind] === 'ok')]
    const input = await inputFor(scene, caller)
    const [group, action] = name.split('.')
    async function call(fields = {}) {
      const body = endpoint.upload && (file ?? scene.file)
      const result = await unchecked(caller)[group][action]({ ...input, ...fields }, body)
      if (result.value instanceof Response) await result.value.arrayBuffer()
      return result
    }

    if ((await whileCrashing(call)).code === 'server_error') crashedAt.push(endpoint.path)
    for (const [field, { type }] of Object.entries(endpoint.input.describe().fields))
      if (type === 'string') await call({ [field]: ALL_PLANTED })
    await call()
    // The operator's rows put a mail of their own making into the outbox, to see that it is not shown.
    await sql`delete from outbox where job->'mail'->>'text' = 'Dear Zorglub'`.execute(clinic.db)
    // Long enough for its pushes to go, and for the cap on reports to fill up again: sweeps that crash also use it.
    await clinic.advance(20 * MINUTE)
  }

  await expect
    .poll(() => bugsnag.events.map(({ context }) => context))
    .toEqual(expect.arrayContaining(crashedAt))
  expect(await leaks()).toEqual({})
  expect(crashedAt.length).toBeGreaterThan(50)
}, 600_000)
