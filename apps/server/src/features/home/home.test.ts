import { must } from '@telemed/client/result'
import { DAY, MINUTE } from '@telemed/domain/time'
import { allPages, outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'

const home = async (member, group) =>
  (await must(member.home.get({ group }))).items.map(({ id, status }) => [id, status])
const unread = async (member) => (await must(member.notifications.unread())).count

test('a fresh account has nothing anywhere, whatever others have', async ({ clinic }) => {
  const [gp, ana, eve] = await clinic.verified('gp', 'ana', 'eve')
  await clinic.expertise({ from: gp, to: ana })

  for (const list of [eve.home.get, eve.acts.list, eve.patients.search, eve.notifications.list]) {
    expect(await must(list())).toEqual({ items: [], next: null })
  }
})

test('requests are the expert’s to do and the requester’s to wait for, by due time', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const routine = await clinic.expertise({ from: gp, to: ana, urgency: 'routine' })
  const urgent = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.accept({ actId: routine.actId }))

  const expected = [
    [urgent.actId, 'requested'],
    [routine.actId, 'accepted'],
  ]
  expect([await home(ana), await home(ana, 'waiting')]).toEqual([expected, []])
  expect([await home(gp), await home(gp, 'waiting')]).toEqual([[], expected])
})

test('an answer stays on Home until the act is closed', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId, report: 'Start apixaban.' }))

  await must(gp.acts.get({ actId }))
  await clinic.advance(20 * DAY)
  expect(outcome(await gp.acts.dismiss({ actId }))).toBe('act_open')
  expect([await home(gp), await home(ana)]).toEqual([[[actId, 'answered']], []])

  await must(gp.acts.complete({ actId }))
  expect(await home(gp)).toEqual([])
})

test('declined and expired requests stay on Home until dismissed, swept or not', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const declined = await clinic.expertise({ from: gp, to: ana, urgency: 'routine' })
  const expired = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.decline({ actId: declined.actId, reason: 'Away' }))
  const expected = [
    [expired.actId, 'expired'],
    [declined.actId, 'declined'],
  ]

  clinic.clock.advance(DAY)
  expect([await home(gp), await home(gp, 'waiting'), await home(ana)]).toEqual([expected, [], []])
  await clinic.advance(0)
  expect(await home(gp)).toEqual(expected)

  for (const { actId } of [declined, expired]) await must(gp.acts.dismiss({ actId }))
  expect(await home(gp)).toEqual([])
})

test('Home, the list of acts and the inbox come in pages, in order, each item once', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const ids = []
  for (let count = 0; count < 43; count++) {
    const [from, to] = count % 2 ? [gp, ana] : [ana, gp]
    const { actId } = await clinic.expertise({ from, to })
    if (to === gp) await must(gp.acts.decline({ actId, reason: 'Away' }))
    ids.push(actId)
    clinic.clock.advance(MINUTE)
  }
  const all = async (list, field) => (await allPages(list)).flat().map((item) => item[field])

  expect(await all(ana.home.get, 'id')).toEqual(ids)
  expect(await all(ana.acts.list, 'id')).toEqual(ids.toReversed())
  expect(await all(ana.notifications.list, 'actId')).toEqual(ids.toReversed())
})

test('notifications are marked read one by one, by act or all at once, by their owner alone', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  for (let count = 0; count < 4; count++) await clinic.expertise({ from: gp, to: ana })
  const [first, second] = (await must(ana.notifications.list())).items
  expect(first).toMatchObject({
    kind: 'expertise_requested',
    read: false,
    actor: { id: gp.id },
    patient: { lastName: 'Bernard' },
  })

  await must(gp.notifications.markRead({ notificationId: first.id }))
  await must(gp.notifications.markRead())
  expect(await unread(ana)).toBe(4)
  await must(ana.notifications.markRead({ notificationId: first.id }))
  await must(ana.notifications.markRead({ actId: second.actId }))
  expect((await must(ana.notifications.list())).items.map(({ read }) => read)).toEqual([
    true,
    true,
    false,
    false,
  ])
  await must(ana.notifications.markRead())
  expect(await unread(ana)).toBe(0)
})
