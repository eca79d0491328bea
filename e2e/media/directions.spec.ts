import { must } from '@telemed/client/result'
import {
  admit,
  expect,
  expectExchange,
  expectHungUp,
  expectIdleLinks,
  links,
  openTracks,
  test,
  watchFor,
} from '../support/media'

const ROUTES = [
  { name: 'direct', two: null, three: null, camera: true },
  { name: 'relay-only', two: 'tcp', three: 'udp', camera: true },
  { name: 'audio-only', two: null, three: null, camera: false },
] as const

async function expectRoutes(parties, relayOver) {
  const direct = expect.stringMatching(/^(host|prflx)$/)
  const route = relayOver
    ? { route: ['relay', 'relay'], relayProtocol: relayOver }
    : { route: [direct, direct] }
  for (const party of parties) expect(await links(party)).toMatchObject(Array(parties.length - 1).fill(route))
}

for (const { name, two, three, camera } of ROUTES) {
  test.describe(() => {
    test.use({ relayOver: two })
    test(`two parties, ${name}: all arrives, from the admission to the close and no longer`, async ({
      book,
    }) => {
      const { join, actId, members } = await book()
      const [doctor, guest] = await Promise.all([join('requester'), join('guest', { camera })])
      await expect.poll(() => openTracks(doctor)).toEqual(['audio', 'video'])
      await Promise.all([expectIdleLinks(doctor, 1), expectIdleLinks(guest, 1)])

      const falseSigns = await watchFor(guest, /Camera off|Muted/)
      await admit(doctor)
      await expectExchange(doctor, guest)
      expect(await falseSigns()).toEqual([])
      await expectRoutes([doctor, guest], two)

      await must(members.requester.acts.complete({ actId, report: 'Well.' }))
      await Promise.all([expectHungUp(doctor), expectHungUp(guest)])
    })
  })

  test.describe(() => {
    test.use({ relayOver: three })
    test(`three parties, ${name}: the guest is kept out of the professionals' talk, then all arrives`, async ({
      book,
    }) => {
      const { join, actId, members } = await book('assisted')
      const parties = await Promise.all(['requester', 'nurse', 'guest'].map((role) => join(role, { camera })))
      const [doctor, nurse, guest] = parties
      await expectExchange(doctor, nurse)
      await Promise.all([expectIdleLinks(doctor, 1), expectIdleLinks(nurse, 1), expectIdleLinks(guest, 2)])

      await admit(doctor)
      await expectExchange(...parties)
      await expectRoutes(parties, three)

      await must(members.requester.acts.complete({ actId, report: 'Well.' }))
      await Promise.all(parties.map((party) => expectHungUp(party)))
    })
  })
}
