import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { expect, onTestFinished, test } from 'vitest'
import { openLink } from '#platform/database/link'
import { decrypterWith } from '#platform/files/age-streams'
import { openInstanceStore } from '#platform/files/open-store'
import { sha256 } from '#platform/secrets'
import { checkedClient } from '#testing/checked-client'
import { QUESTION } from '#testing/clinic'
import { alterFile, configOf, safe } from '#testing/features/backups'
import { pdf } from '#testing/files'
import { serve, telemed } from '#testing/processes/process'
import { freshBucket } from '#testing/processes/s3'
import { fixtureFile, PASSPHRASE, recordingOf } from '#testing/releases/fixture'
import { freshStorage } from '#testing/storage'
import { readArchive } from '../src/backup/archive'
import { rowsAsJson } from '../src/backup/format'
import { readWhole } from '../src/backup/stored-files'

const TABLES = `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
  and relpersistence = 'p' and relname !~ '^(kysely|test)_'`

/**
 * An account of every change, which owes nothing to the backup's code. Each transaction also leaves its number in
 * a table that is backed up, so the backup tells which ones it holds, and the rows that it must hold follow.
 */
const KEEP_HISTORY = `
  create table test_commits (xid text);
  create unlogged table test_history (xid text, row text, change integer);
  create function test_record() returns trigger language plpgsql set timezone = 'UTC' as $$ begin
    insert into test_commits values (pg_current_xact_id());
    insert into test_history select pg_current_xact_id(), tg_table_name || to_jsonb(old)::text, -1 where tg_op <> 'INSERT';
    insert into test_history select pg_current_xact_id(), tg_table_name || to_jsonb(new)::text, 1 where tg_op <> 'DELETE';
    return null;
  end $$;
  do $$ declare name text; begin for name in ${TABLES} loop
    execute format('create trigger test_record after insert or update or delete on %I for each row execute function test_record()', name);
  end loop; end $$`

const AWKWARD_VALUES = String.raw`
  insert into measurements (id, act_id, author_id, taken_at, weight, pulse, glucose)
    select gen_random_uuid(), id, requester_id, '1999-12-31 23:59:59.123456+02', 0.1::float8 + 0.2, 'NaN', 5e-324 from acts;
  insert into login_attempts values (E'tab\t \\N \r\n \u2028', array['a,"b"', null, 'NULL', E'{\\}'], null, '2999-01-01');
  insert into outbox (job, created_at) values ('{"big": 12345678901234567890.10, "none": null}', '2999-01-01')`

async function inDatabase(place, env, work) {
  const link = await openLink(configOf(place, env), expect.unreachable)
  const rows = async (text) => (await link.query({ text, asText: true })).rows
  return work(rows, link).finally(link.close)
}

/** Less the settings that say which store and key this place has. */
async function everyRow(rows) {
  const selects = (await rows(TABLES)).map(([name]) => `select '${name}' || to_jsonb(t)::text from ${name} t`)
  return (await rows(selects.join(' union all '))).flat().filter((row) => !/^settings.*"document/.test(row))
}

/** Chats, uploads, deletes and asks until it is stopped. */
async function startLoad(server) {
  const { signIns } = recordingOf('0.1.0')
  const { token } = await must(server.stranger.sessions.create({ ...signIns.gp, bearer: true }))
  const gp = checkedClient(() => server.url, token)
  const { id: conversationId } = (await must(gp.chat.list())).items[0]
  const { id: patientId } = (await must(gp.patients.search())).items[0]
  const { id: networkId } = (await must(gp.networks.list())).items[0]
  const [uploaded, messages] = [new Map(), []]
  const steps = [
    async () =>
      messages.push((await must(gp.chat.send({ conversationId, id: randomUUID(), body: 'Hello' }))).id),
    async () => {
      const [documentId, bytes] = [randomUUID(), pdf({ sizeBytes: 20_000 + uploaded.size })]
      uploaded.set(documentId, sha256(bytes))
      await must(gp.documents.upload({ documentId, patientId }, bytes))
      if (uploaded.size % 2)
        await must(gp.documents.remove({ documentId: [...uploaded.keys()][uploaded.size >> 1] }))
    },
    () => {
      const request = { type: 'expertise', question: QUESTION, urgency: 'urgent', consent: true }
      return must(gp.acts.create({ id: randomUUID(), patientId, networkId, ...request }))
    },
  ]
  let isStopped = false
  const running = Promise.all(
    steps.map(async (step) => {
      while (!isStopped) await Promise.all([step(), new Promise((resolve) => setTimeout(resolve, 25))])
    }),
  )
  await expect.poll(() => uploaded.size).toBeGreaterThan(6)
  const stop = () => {
    isStopped = true
    return running
  }
  return { token, uploaded, messages, stop }
}

test.for([
  ['embedded', 'postgres'],
  ['postgres', 'embedded'],
] as const)(
  'a backup of %s under load restores into %s, row for row',
  { timeout: 300_000 },
  async (engines) => {
    const [from, to] = await Promise.all(engines.map((engine) => freshStorage(engine)))
    for (const { remove } of [from, to]) onTestFinished(remove)
    // Documents cross between a folder and S3 as well.
    const [fromEnv, toEnv] = await Promise.all(
      [from, to].map((place) => (place.databaseUrl ? freshBucket() : {})),
    )
    const { file, identity, keyFile, recipient } = await safe()
    const seeding = { env: { ...fromEnv, TELEMED_BACKUP_PASSPHRASE: PASSPHRASE } }
    expect(await telemed(from, ['restore', fixtureFile('0.1.0.backup')], seeding)).toMatchObject({ code: 0 })
    const initial = await inDatabase(from, fromEnv, async (rows) => {
      await rows(`${AWKWARD_VALUES}; ${KEEP_HISTORY}`)
      return everyRow(rows)
    })

    const server = await serve(from, { env: fromEnv })
    const load = await startLoad(server)
    const acknowledged = [...load.messages]
    const backup = await telemed(from, ['backup', file, '--to', recipient], { env: fromEnv })
    await load.stop()
    await server.stop()
    expect(backup).toMatchObject({ code: 0, stdout: expect.stringMatching(/^Backed up \d+ rows/) })

    const history = await inDatabase(from, fromEnv, (rows) =>
      rows('select xid, row, change from test_history'),
    )
    await from.remove()
    const restored = await telemed(to, ['restore', file, '--key', keyFile, '--keep-sessions'], { env: toEnv })
    expect(restored).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('did not make them: test_commits'),
    })

    const held = new Set()
    for await (const entry of readArchive(file, decrypterWith([identity])))
      if (entry.name.startsWith('tables/test_commits/'))
        for (const [xid] of JSON.parse(await rowsAsJson(entry))) held.add(xid)
    const counts = new Map(initial.map((row) => [row, 1]))
    for (const [xid, row, change] of history)
      if (held.has(xid)) counts.set(row, (counts.get(row) ?? 0) + Number(change))
    const expected = [...counts].filter(([, count]) => count !== 0).map(([row]) => row)
    expect(
      history.filter(([xid]) => !held.has(xid)).length,
      'writes went on after the snapshot',
    ).toBeGreaterThan(0)

    const documents = await inDatabase(to, toEnv, async (rows, { db }) => {
      const found = await everyRow(rows)
      const added = found.filter((row) => !counts.has(row))
      expect(added).toEqual([expect.stringMatching(/^audit_events.*"backup_restored"/)])
      expect(found.sort()).toEqual([...expected, ...added].sort())
      expect((await rows('select id from messages')).flat()).toEqual(expect.arrayContaining(acknowledged))
      const { files } = await openInstanceStore(configOf(to, toEnv), db)
      const stored = await rows("select id, storage_path, sha256 from documents where state = 'stored'")
      for (const [id, path, hash] of stored)
        expect(sha256(await readWhole(files, path))).toBe(load.uploaded.get(id) ?? hash)
      return stored
    })
    expect(documents.length).toBeGreaterThan(5)

    const second = await serve(to, { env: toEnv })
    await must(checkedClient(() => second.url, load.token).acts.list())
    const verify = () => telemed(to, ['verify'], { env: toEnv })
    expect(await verify()).toMatchObject({
      code: 0,
      stdout: `All ${documents.length} documents are intact.\n`,
    })
    const [alteredId, alteredPath] = documents.at(-1)
    await alterFile(configOf(to, toEnv), alteredPath)
    expect(await verify()).toMatchObject({
      code: 1,
      stdout: `${alteredId}\tthe original cannot be decrypted\n`,
    })
  },
)
