import { must } from '@telemed/client/result'
import { allPages, openClinic, outcome, PASSWORD, registration } from '#testing/clinic'
import { engine, expect, test } from '#testing/test'
import { issueSetupLink } from './set-up-operator'

const actions = ({ history }) => history.map(({ action }) => action)
const kinds = async (member) => (await must(member.notifications.list())).items.map(({ kind }) => kind)

test('the links of a first start make one operator between them', async () => {
  const clinic = await openClinic(engine)
  try {
    const { services } = clinic.server
    const links = [await issueSetupLink(services), await issueSetupLink(services)]
    const forms = links.map((link) => registration({ token: link.split('#token=')[1] }))
    const [gp] = await clinic.verified('gp')

    expect(outcome(await clinic.stranger.operator.setUp({ ...forms[0], token: 'guess' }))).toBe(
      'link_expired',
    )
    expect(outcome(await clinic.stranger.operator.setUp({ ...forms[0], email: gp.email }))).toBe(
      'email_taken',
    )
    const outcomes = (await Promise.all(forms.map((form) => clinic.stranger.operator.setUp(form)))).map(
      outcome,
    )

    expect(outcomes.toSorted()).toEqual(['link_expired', 'ok'])
    const { email } = forms[outcomes.indexOf('ok')]
    expect(await must(clinic.stranger.sessions.create({ email, password: PASSWORD }))).toMatchObject({
      professional: null,
    })
    expect(await issueSetupLink(services)).toBeNull()
    const trail = clinic.db.selectFrom('auditEvents').select('id').where('action', '=', 'operator_created')
    expect(await trail.execute()).toHaveLength(1)
  } finally {
    await clinic.close()
  }
})

test('verifying opens the account at once, with one audit row, notification and mail', async ({ clinic }) => {
  const [{ operator }, paul] = [
    await clinic.operator(),
    await clinic.professional('paul', { status: 'pending' }),
  ]

  await must(operator.verify({ accountId: paul.id }))

  expect(actions(await must(operator.verify({ accountId: paul.id })))).toEqual(['verified'])
  expect(await kinds(paul)).toEqual(['account_verified'])
  expect(await clinic.mailTo(paul.email)).toMatchObject([{ subject: 'Your Telemed account is verified' }])
})

test('the queue shows whether the address is confirmed, and flags an ID that fails its check', async ({
  clinic,
}) => {
  const { operator } = await clinic.operator()
  for (const [professionalId, idFailsCheck] of [
    ['99900000029', false],
    ['99900000028', true],
  ]) {
    const form = registration({ professionalId })
    await must(clinic.stranger.accounts.register(form))

    for (const q of [professionalId, form.email.toUpperCase()]) {
      expect((await must(operator.search({ q, group: 'waiting' }))).items).toMatchObject([
        { id: form.id, idFailsCheck, emailConfirmed: false },
      ])
    }
  }
  expect((await must(operator.search({ q: '%' }))).items).toEqual([])
})

test('two accounts with one professional ID cannot both be verified', async ({ clinic }) => {
  const { operator } = await clinic.operator()
  const twins = await Promise.all(
    ['paul', 'pia'].map((name) =>
      clinic.professional(name, { status: 'pending', professionalId: '99900000037' }),
    ),
  )

  const results = await Promise.all(twins.map(({ id }) => operator.verify({ accountId: id })))

  expect(results.map(outcome).sort()).toEqual(['ok', 'professional_id_taken'])
})

test('an approval covers exactly what the operator read', async ({ clinic }) => {
  const [{ operator }, ana] = [await clinic.operator(), await clinic.professional('ana')]
  const queued = async () => (await must(operator.search({ q: ana.email, group: 'waiting' }))).items[0]
  await must(ana.profile.changeIdentity(registration({ lastName: 'Morel' })))
  const read = await queued()
  await must(ana.profile.changeIdentity(registration({ lastName: 'Quéméner' })))

  expect(outcome(await operator.approveIdentity({ accountId: ana.id, revision: read.revision }))).toBe(
    'edit_conflict',
  )
  const approved = await must(
    operator.approveIdentity({ accountId: ana.id, revision: (await queued()).revision }),
  )

  expect(approved).toMatchObject({ lastName: 'Quéméner', requestedIdentity: null })
  expect(await queued()).toBeUndefined()
  expect((await must(operator.search({ q: 'quemener' }))).items).toMatchObject([{ id: ana.id }])
  expect(await kinds(ana)).toEqual(['identity_approved'])
})

test('a rejected change leaves the verified identity', async ({ clinic }) => {
  const [{ operator }, ana] = [await clinic.operator(), await clinic.professional('ana')]
  await must(ana.profile.changeIdentity(registration()))

  expect(await must(operator.rejectIdentity({ accountId: ana.id }))).toMatchObject({
    lastName: 'Test',
    requestedIdentity: null,
  })
  expect(await kinds(ana)).toEqual(['identity_rejected'])
})

test('a suspension holds at once, declines what waits, and can be lifted', async ({ clinic }) => {
  const [{ operator }, gp, ana] = [await clinic.operator(), ...(await clinic.verified('gp', 'ana'))]
  const [asked, accepted, answered] = await Promise.all(
    [1, 2, 3].map(() => clinic.expertise({ from: gp, to: ana })),
  )
  await must(ana.acts.accept({ actId: accepted.actId }))
  await must(ana.acts.answer({ actId: answered.actId, report: 'Nothing to worry about.' }))

  await must(operator.suspend({ accountId: ana.id }))

  expect(outcome(await ana.acts.get({ actId: answered.actId }))).toBe('suspended')
  expect(outcome(await operator.verify({ accountId: ana.id }))).toBe('wrong_account_status')
  for (const { actId } of [asked, accepted]) {
    const act = await must(gp.acts.get({ actId }))
    expect(act).toMatchObject({ status: 'declined', closingReason: 'expert_unavailable' })
    expect(act.audit.at(-2)).toMatchObject({ action: 'declined', actorId: null })
  }
  expect(actions(await must(operator.reinstate({ accountId: ana.id })))).toEqual([
    'verified',
    'suspended',
    'reinstated',
  ])
  expect(await must(ana.acts.get({ actId: answered.actId }))).toMatchObject({ status: 'answered' })
})

test('no request is left waiting for an expert who is suspended as it is sent', async ({ clinic }) => {
  const [{ operator }, gp, ana] = [await clinic.operator(), ...(await clinic.verified('gp', 'ana'))]
  const { id: patientId } = await clinic.patient(gp)
  const ask = () =>
    clinic.expertise({ from: gp, to: ana, patientId }).then(
      () => 'ok',
      (error) => error.failure.code,
    )

  const outcomes = await Promise.all([
    ask(),
    ask(),
    ask(),
    operator.suspend({ accountId: ana.id }).then(outcome),
    ask(),
    ask(),
  ])

  expect(['ok', 'expert_unavailable']).toEqual(expect.arrayContaining(outcomes))
  expect((await must(gp.home.get({ group: 'waiting' }))).items).toEqual([])
})

test('lifting a suspension does not verify someone who never was', async ({ clinic }) => {
  const [{ operator }, paul] = [
    await clinic.operator(),
    await clinic.professional('paul', { status: 'pending' }),
  ]
  await must(operator.suspend({ accountId: paul.id }))

  expect(await must(operator.reinstate({ accountId: paul.id }))).toMatchObject({ status: 'pending' })
})

test('a long list comes in pages, each person once', async ({ clinic }) => {
  const { operator } = await clinic.operator()
  await Promise.all(
    Array.from({ length: 21 }, () => clinic.professional('sam', { lastName: 'Paged', status: 'suspended' })),
  )

  const pages = await allPages(operator.search, { q: 'paged', group: 'suspended' })

  expect(pages.map(({ length }) => length)).toEqual([20, 1])
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(21)
})

test('the console token is an operator, and reads nothing clinical', async ({ clinic }) => {
  const console = clinic.withToken(clinic.server.consoleToken)

  expect(outcome(await console.operator.search())).toBe('ok')
  expect(outcome(await console.patients.search())).toBe('signed_out')
})
