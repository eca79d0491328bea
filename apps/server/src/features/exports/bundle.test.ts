import { must } from '@telemed/client/result'
import { QUESTION } from '#testing/clinic'
import { contentOf, jsonOf, validate } from '#testing/features/fhir'
import { NIR, opinion, REPORT, visit } from '#testing/features/signed-acts'
import { expect, test } from '#testing/test'

test('the bundle of an opinion is valid, holds its files whole, and is the same each time', async ({
  clinic,
}) => {
  const { gp, expert, actId, act, files, followUpOn } = await opinion(clinic)

  const answer = await must(gp.records.fhir({ actId }))

  expect(answer.headers.get('content-type')).toMatch(/^application\/fhir\+json/)
  const bundle = await answer.json()
  const all = validate(bundle)
  expect(all('Patient')).toMatchObject([
    { name: [{ family: 'Łukasiewicz' }], gender: 'male', birthDate: '1952-03-12' },
  ])
  expect(all('Patient')[0].identifier[1]).toMatchObject({ value: NIR, type: { coding: [{ code: 'NH' }] } })
  expect(JSON.stringify(all('Patient'))).not.toContain('INS')
  expect(all('Practitioner').map(({ identifier }) => identifier)).toEqual(
    [act.requester, act.expert].map((one) => [
      { system: 'https://rpps.esante.gouv.fr', value: one.professionalId },
    ]),
  )
  expect(all('ServiceRequest')).toMatchObject([
    { id: actId, status: 'completed', priority: 'urgent', reasonCode: [{ text: QUESTION }] },
  ])
  expect(all('Consent')).toMatchObject([{ dateTime: act.consentAt }])
  expect(all('Communication').map(({ payload }) => payload[0].contentString)).toEqual([
    'What is the clearance?',
    'It is 62 mL/min.',
  ])
  expect(all('CarePlan')).toMatchObject([
    {
      category: [{ coding: [{ code: 'see_in_clinic' }] }],
      activity: [{ detail: { scheduledTiming: { event: [followUpOn] } } }],
    },
  ])
  const [report, addendum, ...attached] = all('DocumentReference')
  expect([report, addendum].map(contentOf).map(String)).toEqual([REPORT, 'Started today.'])
  expect(addendum.relatesTo).toEqual([
    { code: 'appends', target: { reference: `DocumentReference/${report.id}` } },
  ])
  expect(attached.map((one, index) => contentOf(one).equals(files[index]))).toEqual([true, true])

  expect((await jsonOf(expert.records.fhir({ actId }))).entry).toEqual(bundle.entry)
  expect((await clinic.auditActions(actId)).slice(-2)).toEqual(['fhir_exported', 'fhir_exported'])
})

test('the bundles of both kinds of consultation are valid, and broken ones are not', async ({ clinic }) => {
  const [gp, nurse] = await clinic.verified('paul', 'ines')
  const alone = validate(
    await jsonOf(gp.records.fhir(await visit(clinic, gp).then(({ actId }) => ({ actId })))),
  )
  const { actId } = await visit(clinic, gp, nurse, { reason: 'Dressing of a leg ulcer\u0001' })
  const bundle = await jsonOf(gp.records.fhir({ actId }))

  const all = validate(bundle)
  expect(alone('Encounter')).toMatchObject([{ class: { code: 'VR' }, participant: [{}] }])
  expect(all('Encounter')).toMatchObject([
    { participant: [{}, {}], reasonCode: [{ text: 'Dressing of a leg ulcer␁' }] },
  ])
  expect(all('Communication')).toMatchObject([{ category: [{ text: 'Technical incident' }] }])
  const readings = all('Observation').flatMap((one) => one.component ?? one)
  expect(
    readings.map(
      ({ code, valueQuantity }) => `${code.coding[0].code} ${valueQuantity.value} ${valueQuantity.code}`,
    ),
  ).toEqual([
    '8480-6 130 mm[Hg]',
    '8462-4 80 mm[Hg]',
    '8867-4 72 /min',
    '8310-5 37.5 Cel',
    '2708-6 96 %',
    '29463-7 70.4 kg',
    '38208-5 0 {score}',
    '2345-7 1.26 g/L',
  ])

  for (const [type, spoil, fault] of [
    ['Encounter', (one) => delete one.class, /resource.class/],
    ['Patient', (one) => Object.assign(one, { birthDate: '12/03/1952' }), /birthDate/],
    ['Consent', (one) => Object.assign(one, { agreed: true }), /agreed/],
    ['Observation', (one) => delete one.category, /category/],
    [
      'DocumentReference',
      (one) => Object.assign(one.subject, { reference: 'Patient/absent' }),
      /Patient.absent/,
    ],
  ]) {
    const broken = structuredClone(bundle)
    spoil(broken.entry.find(({ resource }) => resource.resourceType === type).resource)
    expect(() => validate(broken), type).toThrow(fault)
  }
})
