import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, DAY, HOUR } from '@telemed/domain/time'
import { sql } from 'kysely'
import { outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'

const report = 'Start apixaban.'
const home = async (member, input = {}) => (await must(member.home.get(input))).items.map(({ id }) => id)
const inbox = async (member) => (await must(member.notifications.list())).items.map(({ kind }) => kind)

test('asking back puts the request on Home until the reply, and moves neither status nor deadline', async ({
  clinic,
}) => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const { actId, act } = await clinic.expertise({ from: gp, to: expert })
  const inquiry = { actId, id: randomUUID(), question: 'What is his creatinine?' }

  await must(expert.acts.askBack(inquiry))
  expect(await must(expert.acts.askBack(inquiry))).toMatchObject({
    status: 'requested',
    dueAt: act.dueAt,
    inquiry: 'asked',
  })
  expect(outcome(await expert.acts.askBack({ ...inquiry, question: 'Other' }))).toBe('id_conflict')
  expect(outcome(await expert.acts.askBack({ ...inquiry, id: randomUUID() }))).toBe('awaiting_reply')
  expect([await home(gp), await home(gp, { group: 'waiting' })]).toEqual([[actId], []])

  const reply = { actId, inquiryId: inquiry.id, reply: '88 µmol/L' }
  await must(gp.acts.reply(reply))
  expect(await must(gp.acts.reply(reply))).toMatchObject({
    status: 'requested',
    inquiry: 'replied',
    inquiries: [{ question: inquiry.question, reply: reply.reply }],
  })
  expect(outcome(await gp.acts.reply({ ...reply, reply: '188' }))).toBe('already_replied')
  expect([await home(gp), await home(gp, { group: 'waiting' })]).toEqual([[], [actId]])
  expect(await clinic.auditActions(actId)).toEqual(['created', 'information_requested', 'information_given'])
  expect([await inbox(gp), await inbox(expert)]).toEqual([
    ['information_requested'],
    ['information_given', 'expertise_requested'],
  ])
  await expect(
    sql`update inquiries set reply = '188' where id = ${inquiry.id}`.execute(clinic.db),
  ).rejects.toThrow('not allowed')

  // A reply may name the patient, so it goes with the patient's identity.
  expect((await must(expert.acts.decline({ actId, reason: 'Not my field' }))).inquiries).toEqual([])
})

test('a member of a network accepts before asking back, and a reply that crosses the answer is kept', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({
    from: gp,
    to: await clinic.network({ owner: gp, members: [ana] }),
  })
  const inquiry = { actId, id: randomUUID(), question: 'Any bleeding?' }
  expect(outcome(await ana.acts.askBack(inquiry))).toBe('not_your_role')
  await must(ana.acts.accept({ actId }))
  await must(ana.acts.askBack(inquiry))
  await must(ana.acts.answer({ actId, report }))

  expect(await home(gp)).toEqual([actId])
  const act = await must(gp.acts.reply({ actId, inquiryId: inquiry.id, reply: 'A nosebleed last week.' }))
  expect(act).toMatchObject({ status: 'answered', inquiries: [{ reply: 'A nosebleed last week.' }] })
})

test('a conclusion and a follow-up date are signed with the answer, and the date comes back on Home', async ({
  clinic,
}) => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const { actId } = await clinic.expertise({ from: gp, to: expert })
  const day = (days: number) => after(clinic.clock.now(), days * DAY).slice(0, 10)
  const answer = { actId, report, conclusion: 'see_in_clinic', followUpOn: day(10) } as const

  for (const followUpOn of [day(-2), day(4000)])
    expect(outcome(await expert.acts.answer({ ...answer, followUpOn }))).toBe('follow_up_date')
  await must(expert.acts.answer(answer))
  await must(expert.acts.answer(answer))
  expect(outcome(await expert.acts.answer({ ...answer, conclusion: 'urgent' }))).toBe('already_answered')
  await expect(
    sql`update acts set conclusion = 'manage' where id = ${actId}`.execute(clinic.db),
  ).rejects.toThrow('not allowed')
  expect(await home(gp, { today: day(10) })).toEqual([actId])

  await must(gp.acts.complete({ actId }))
  expect([await home(gp, { today: day(9) }), await home(gp, { today: day(10) })]).toEqual([[], [actId]])
  await clinic.advance(9 * DAY)
  expect(await inbox(gp)).not.toContain('follow_up_due')
  await clinic.advance(2 * DAY)
  await clinic.advance(DAY)
  expect(await inbox(gp)).toEqual(['follow_up_due', 'expertise_answered'])
  expect([await home(gp), await home(expert)]).toEqual([[actId], []])

  await must(gp.acts.finishFollowUp({ actId }))
  expect(await must(gp.acts.finishFollowUp({ actId }))).toMatchObject({
    followUp: 'done',
    conclusion: 'see_in_clinic',
  })
  expect(await home(gp)).toEqual([])
  expect((await clinic.auditActions(actId)).filter((action) => action === 'followed_up')).toHaveLength(1)
})

test('both sides are reminded once before the deadline, but not a member who declined', async ({
  clinic,
}) => {
  const [gp, ana, ben, cleo] = await clinic.verified('gp', 'ana', 'ben', 'cleo')
  const urgent = await clinic.expertise({
    from: gp,
    to: await clinic.network({ owner: gp, members: [ana, ben] }),
  })
  const routine = await clinic.expertise({ from: gp, to: cleo, urgency: 'routine' })
  await must(ben.acts.decline({ actId: urgent.actId, reason: 'Away' }))
  await must(cleo.acts.askBack({ actId: routine.actId, id: randomUUID(), question: 'Weight?' }))
  const reminders = () =>
    Promise.all(
      [gp, ana, ben, cleo].map(async (one) =>
        (await inbox(one)).filter((kind) => /soon|unanswered/.test(kind)),
      ),
    )

  await clinic.advance(17 * HOUR)
  expect(await reminders()).toEqual([[], [], [], []])
  await clinic.advance(2 * HOUR)
  await clinic.advance(HOUR)
  expect(await reminders()).toEqual([['still_unanswered'], ['answer_due_soon'], [], []])
  await clinic.advance(5 * DAY)
  expect(await reminders()).toEqual([
    ['reply_due_soon', 'still_unanswered'],
    ['answer_due_soon'],
    [],
    ['answer_due_soon'],
  ])
})

test('an advice line can be found and asked from outside, and shows no member but the one who answers', async ({
  clinic,
}) => {
  const [gp, owner, ben, cleo] = await clinic.verified('gp', 'owner', 'ben', 'cleo')
  const line = await must(
    owner.networks.create({
      id: randomUUID(),
      name: 'Plaies du Rhône',
      description: 'Private',
      memberIds: [ben.id, cleo.id],
    }),
  )
  const networkId = line.id
  const { id: patientId } = await clinic.patient(gp)
  const find = async (member = gp) => (await must(member.networks.adviceLines({ q: 'rhone pla' }))).items
  const ask = () => clinic.expertise({ from: gp, to: line, patientId })

  expect([line.isAdviceLine, await find()]).toEqual([false, []])
  await expect(ask()).rejects.toMatchObject({ failure: { code: 'not_found' } })
  await must(owner.networks.setIntake({ networkId, requestGuidance: 'A close-up and a wide photo' }))
  await must(owner.networks.setIntake({ networkId, isAdviceLine: true }))
  expect(await find()).toEqual([
    { id: networkId, name: 'Plaies du Rhône', requestGuidance: 'A close-up and a wide photo' },
  ])
  expect(await find(ben)).toEqual([])

  const [taken, refused] = [await ask(), await ask()]
  await must(owner.acts.get({ actId: taken.actId }))
  await must(ben.acts.decline({ actId: taken.actId, reason: 'Away' }))
  await must(cleo.acts.answer({ actId: taken.actId, report }))
  const declinesOf = async ({ actId }) => {
    const { declines, audit, closingReason } = await must(gp.acts.get({ actId }))
    return [declines, audit.filter(({ action }) => action === 'declined'), closingReason]
  }
  for (const member of [owner, cleo])
    await must(member.acts.decline({ actId: refused.actId, reason: 'Away' }))
  expect(await declinesOf(refused)).toEqual([[], [], null])
  await must(ben.acts.decline({ actId: refused.actId, reason: 'Full' }))
  expect(await declinesOf(refused)).toMatchObject([[], [{ actorId: 'member', actor: null }], 'Full'])
  expect(await declinesOf(taken)).toEqual([[], [], null])
  expect((await clinic.auditActions(refused.actId)).filter((action) => action === 'declined')).toHaveLength(3)

  const answered = await must(gp.acts.get({ actId: taken.actId }))
  expect(answered.expert.id).toBe(cleo.id)
  const seen = JSON.stringify([
    answered,
    await gp.acts.get({ actId: refused.actId }),
    await gp.notifications.list(),
    await gp.directory.search({ contacts: true }),
  ])
  for (const secret of [owner.id, ben.id, 'Owner', 'Ben', 'Away', 'Private', line.conversationId])
    expect(seen).not.toContain(secret)
  const inside = await clinic.expertise({ from: owner, to: line })
  const closed = [
    gp.networks.get({ networkId }),
    gp.chat.get({ conversationId: line.conversationId }),
    gp.acts.get({ actId: inside.actId }),
  ]
  expect((await Promise.all(closed)).map(outcome)).toEqual(['not_found', 'not_found', 'not_found'])

  await must(owner.networks.setIntake({ networkId, isAdviceLine: false }))
  expect(await find()).toEqual([])
  await expect(ask()).rejects.toMatchObject({ failure: { code: 'not_found' } })
})

test('on an act, members follow a network’s renaming, and outsiders and former members do not', async ({
  clinic,
}) => {
  const [gp, owner, ben] = await clinic.verified('gp', 'owner', 'ben')
  const line = await clinic.network({ owner, members: [ben] })
  const networkId = line.id
  await must(owner.networks.rename({ networkId, name: 'Before' }))
  await must(owner.networks.rename({ networkId, name: 'When asked' }))
  await must(owner.networks.setIntake({ networkId, isAdviceLine: true }))
  await clinic.advance(HOUR)
  const { actId } = await clinic.expertise({ from: gp, to: line })
  await must(ben.acts.answer({ actId, report }))
  const namesFor = async (member) => [
    (await must(member.acts.get({ actId }))).networkName,
    (await must(member.acts.list({}))).items[0].networkName,
  ]

  await must(owner.networks.rename({ networkId, name: 'With Ben' }))
  expect(await namesFor(ben)).toEqual(['With Ben', 'With Ben'])
  await must(owner.networks.removeMember({ networkId, professionalId: ben.id }))
  await must(owner.networks.rename({ networkId, name: 'Without Ben' }))

  for (const outsider of [gp, ben]) expect(await namesFor(outsider)).toEqual(['When asked', 'When asked'])
})
