import { randomUUID } from 'node:crypto'
import { api, namedEndpoints } from '@telemed/contract/api'
import { buildScene, PARTICIPANTS } from '#testing/access/scene'
import { ACCESS } from '#testing/access/table'
import { outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'

const endpoints = namedEndpoints(api)

test('every endpoint of the contract has a row in the access table, and every row an endpoint', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(endpoints.map(([name]) => name).sort())
})

/** The same call, about things that do not exist. */
function withUnknownIds(input) {
  return Object.fromEntries(
    Object.entries(input).map(([field, value]) => [field, field.endsWith('Id') ? randomUUID() : value]),
  )
}

for (const [name, endpoint] of endpoints) {
  test(`${name} answers each kind of caller as the table says`, async ({ clinic }) => {
    const [expected, inputFor = () => ({}), file] = ACCESS[name]
    const [group, action] = name.split('.')
    const scene = await buildScene(clinic)
    const answers = {}

    // The refused go first, so that they meet the scene in a state where the call would work.
    const kinds = Object.keys(scene.callers).sort(
      (a, b) => Number(expected[a] === 'ok') - Number(expected[b] === 'ok'),
    )
    for (const kind of kinds) {
      const caller = scene.callers[kind]
      const call = (input) => caller[group][action](input, endpoint.upload && (file ?? scene.file))
      const input = await inputFor(scene, caller)
      const result = await call(input)
      answers[kind] = outcome(result)

      if (result.value instanceof Response) await result.value.arrayBuffer()
      const takesPart = PARTICIPANTS.includes(kind) || (kind === 'nurse' && input.actId === scene.visit.actId)
      if (takesPart && result.code !== 'not_found') continue
      for (const secret of scene.secrets) expect(JSON.stringify(result), kind).not.toContain(secret)
      if (!result.ok) expect(await call(withUnknownIds(input)), kind).toEqual(result)
    }
    expect(answers).toEqual(expected)
  })
}
