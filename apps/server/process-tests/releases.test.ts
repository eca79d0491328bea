import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { sql } from 'kysely'
import { onTestFinished } from 'vitest'
import { movableClock } from '#platform/clock'
import { readConfig } from '#platform/config'
import { openLink } from '#platform/database/link'
import { createLog } from '#platform/log'
import { readMailFolder } from '#platform/mailer'
import { checkedClient } from '#testing/checked-client'
import { newPlace, refusal, telemed } from '#testing/processes/process'
import { answerTo, fixtureFile, PASSPHRASE, RELEASES, recordingOf } from '#testing/releases/fixture'
import { expect, test } from '#testing/test'
import { startServer } from '../src/server'

test('the first release has its fixture', () => expect(RELEASES).toContain('0.1.0'))

test.for(RELEASES)('what %s stored is migrated, and opens whole', async (release) => {
  const { madeAt, signIns, answers, inviteCode, mailQueuedFor } = recordingOf(release)
  const place = await newPlace()
  const env = { TELEMED_BACKUP_PASSPHRASE: PASSPHRASE }
  expect(await telemed(place, ['restore', fixtureFile(`${release}.backup`)], { env })).toMatchObject({
    code: 0,
  })

  // At today's date, what was open then would have expired.
  const clock = movableClock()
  clock.advance(Date.parse(madeAt) - Date.now())
  const config = readConfig({ data: place.dataDir, port: '0' }, { DATABASE_URL: place.databaseUrl })
  const server = await startServer({ config, clock, log: createLog('error'), onFatal: expect.unreachable })
  onTestFinished(server.close)
  const stranger = checkedClient(() => server.url)
  const tokens = {}
  for (const [name, signIn] of Object.entries(signIns))
    tokens[name] = (await must(stranger.sessions.create({ ...signIn, bearer: true }))).token

  for (const { as, path, answer } of answers) {
    // An invitation holds the address of the server that shows it.
    const expected = JSON.stringify(answer).replace(/http:\/\/localhost:\d+/g, server.services.origin())
    expect(await answerTo(server.url, tokens[as], path), path).toMatchObject(JSON.parse(expected))
  }
  await must(stranger.guest.lookUp({ code: inviteCode }))
  clock.advance(HOUR)
  await server.sweep()
  expect((await readMailFolder(place.dataDir, 100)).map(({ to }) => to)).toContain(mailQueuedFor)

  // What is written now comes after what was restored, and the guards are back.
  const gp = checkedClient(() => server.url, tokens.gp)
  const { id: actId } = (await must(gp.acts.list())).items.at(-1)
  const { addenda } = await must(gp.acts.addAddendum({ actId, id: randomUUID(), body: 'After the upgrade.' }))
  expect(addenda.map(({ body }) => body)).toEqual(['Check the kidneys first.', 'After the upgrade.'])
  await expect(sql`delete from audit_events`.execute(server.services.db)).rejects.toThrow('not allowed')
})

test('data from a newer version is refused, by the server and by the commands', async ({ clinic }) => {
  await sql`insert into kysely_migration values ('999-from-the-future', '2999-01-01')`.execute(clinic.db)
  const newer = 'This database was written by a newer version of Telemed. Upgrade before starting.'

  await clinic.restart(async () => {
    expect(await refusal(clinic.storage)).toBe(newer)
    expect(await telemed(clinic.storage, ['verify'])).toMatchObject({ code: 1, stderr: `${newer}\n` })
    const link = await openLink(clinic.server.services.config, expect.unreachable)
    await link.query({ text: "delete from kysely_migration where name like '999%'" }).finally(link.close)
  })
})
