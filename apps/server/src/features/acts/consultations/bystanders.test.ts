import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { consultation } from '#testing/features/consultations'
import { png } from '#testing/files'
import { expect, test } from '#testing/test'

for (const [reply, isIn] of [
  ['accepted', true],
  ['declined', false],
  ['never replied', false],
]) {
  test(`a nurse who ${reply} ${isIn ? 'reads' : 'does not read'} what is written later`, async ({
    clinic,
  }) => {
    const [gp, ines] = await clinic.verified('gp', 'ines')
    const { actId } = await consultation(clinic, { from: gp, nurse: ines })
    if (reply === 'accepted') await must(ines.acts.accept({ actId }))
    if (reply === 'declined') await must(ines.acts.decline({ actId, reason: 'Away' }))

    await must(gp.acts.cancel({ actId, reason: 'Mr Zorglub is in hospital.' }))
    await must(gp.acts.addAddendum({ actId, id: randomUUID(), body: 'Mr Zorglub had a stroke.' }))

    const act = await must(ines.acts.get({ actId }))
    const kinds = (await must(ines.notifications.list())).items.map(({ kind }) => kind)
    expect({
      mentions: JSON.stringify(act).split('Zorglub').length - 1,
      hasTrail: act.audit.length > 0,
      isTold: kinds.includes('addendum_added'),
      signs: outcome(await ines.acts.addAddendum({ actId, id: randomUUID(), body: 'Noted.' })),
    }).toEqual(
      isIn
        ? { mentions: 2, hasTrail: true, isTold: true, signs: 'ok' }
        : { mentions: 0, hasTrail: false, isTold: false, signs: 'not_your_role' },
    )
  })
}

test('a nurse who never replied loses the patient at the deadline, whether or not the sweep has run', async ({
  clinic,
}) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const { actId, patientId } = await consultation(clinic, { from: gp, nurse: ines })
  const { id: documentId } = await clinic.document(gp, patientId, await png())
  await must(gp.acts.attach({ actId, documentIds: [documentId] }))

  clinic.clock.advance(64 * MINUTE)
  expect(outcome(await ines.documents.get({ documentId }))).toBe('ok')
  clinic.clock.advance(MINUTE)

  expect(outcome(await ines.documents.get({ documentId }))).toBe('not_found')
  expect(await must(ines.acts.get({ actId }))).toMatchObject({ status: 'expired', patient: null })
})
