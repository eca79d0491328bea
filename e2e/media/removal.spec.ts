import { must } from '@telemed/client/result'
import { admit, expect, expectExchange, expectHungUp, links, test } from '../support/media'

/** The product's rule. */
const WITHIN = { timeout: 5000, intervals: [100] }

test('a suspension, and then a sign-out, each end that person’s sound and picture within 5 seconds', async ({
  book,
  clinic,
}) => {
  const { join, members } = await book('assisted')
  const operator = await clinic.operator()
  const [doctor, nurse, guest] = await Promise.all([join('requester'), join('nurse'), join('guest')])
  await admit(doctor)
  await expectExchange(doctor, nurse, guest)
  const expectLinks = (party, roles) =>
    expect.poll(async () => (await links(party)).map(({ role }) => role), WITHIN).toEqual(roles)

  await must(operator.operator.suspend({ accountId: members.nurse.id }))
  await Promise.all([
    expectHungUp(nurse, WITHIN),
    expectLinks(doctor, ['guest']),
    expectLinks(guest, ['requester']),
  ])
  await expectExchange(doctor, guest)

  // The others hang up, so it does not depend on the page of the one who is put out.
  await doctor.page.evaluate(() => {
    RTCPeerConnection.prototype.close = () => {}
  })
  await must(members.requester.sessions.end())
  await expectLinks(guest, [])
  expect(await links(doctor)).toHaveLength(1)
})
