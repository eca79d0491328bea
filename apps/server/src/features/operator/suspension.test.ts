import { must } from '@telemed/client/result'
import { consultation } from '#testing/features/consultations'
import { expect, test } from '#testing/test'

/** Ana is asked directly and through a network, organises a consultation, and is the nurse of two. */
async function busyWeek(clinic) {
  const [{ operator }, gp, ana, ben] = [
    await clinic.operator(),
    ...(await clinic.verified('gp', 'ana', 'ben')),
  ]
  const network = await clinic.network({ owner: ana, members: [gp, ben] })
  const [asked, offered, organised, invited, assisting] = [
    await clinic.expertise({ from: gp, to: ana }),
    await clinic.expertise({ from: gp, to: network }),
    await consultation(clinic, { from: ana, nurse: gp }),
    await consultation(clinic, { from: gp, nurse: ana }),
    await consultation(clinic, { from: gp, nurse: ana }),
  ].map(({ actId }) => ({ actId }))
  await must(ana.acts.accept(offered))
  await must(ana.acts.accept(assisting))

  async function expectReleased() {
    const acts = await Promise.all(
      [asked, offered, organised, invited, assisting].map((act) => must(gp.acts.get(act))),
    )
    expect(
      acts.map(({ status, nurseStatus }) => (status === 'scheduled' ? `nurse ${nurseStatus}` : status)),
    ).toEqual(['declined', 'declined', 'cancelled', 'nurse declined', 'nurse declined'])
    const told = (await must(gp.notifications.list())).items.map(({ kind }) => kind)
    expect(told.filter((kind) => kind.endsWith('_declined')).sort()).toEqual([
      'expertise_declined',
      'expertise_declined',
      'nurse_declined',
      'nurse_declined',
    ])
  }
  return { operator, gp, ana, network, accountId: ana.id, expectReleased }
}

test('a suspension does what its preview counts', async ({ clinic }) => {
  const { operator, accountId, expectReleased } = await busyWeek(clinic)
  const preview = () => must(operator.previewSuspension({ accountId }))
  expect(await preview()).toEqual({
    requestsDeclined: 2,
    consultationsCancelled: 1,
    assistsWithdrawn: 2,
    networksPassedOn: 1,
  })

  await must(operator.suspend({ accountId }))

  await expectReleased()
  await clinic.server.sweep()
  expect(Object.values(await preview())).toEqual([0, 0, 0, 0])
})

test('acts that commit just after a suspension are released by the sweep, once', async ({ clinic }) => {
  const { accountId, expectReleased } = await busyWeek(clinic)
  // What the race leaves: a suspension that saw none of them.
  await clinic.db
    .updateTable('professionals')
    .set({ status: 'suspended' })
    .where('id', '=', accountId)
    .execute()

  await Promise.all([clinic.server.sweep(), clinic.server.sweep()])

  await expectReleased()
})

test('accepting and inviting at the instant of a suspension leave nothing waiting', async ({ clinic }) => {
  const { operator, gp, ana, network, accountId } = await busyWeek(clinic)
  const { id: patientId } = await clinic.patient(gp)
  const offers = await Promise.all(
    [1, 2, 3, 4].map(() => clinic.expertise({ from: gp, to: network, patientId })),
  )

  await Promise.allSettled([
    ...offers.flatMap(({ actId }) => [
      ana.acts.accept({ actId }),
      consultation(clinic, { from: gp, nurse: ana, patientId }),
    ]),
    must(operator.suspend({ accountId })),
  ])
  await clinic.server.sweep()

  expect(Object.values(await must(operator.previewSuspension({ accountId })))).toEqual([0, 0, 0, 0])
})
