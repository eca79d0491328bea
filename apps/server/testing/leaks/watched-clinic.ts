import { format } from 'node:util'
import { createClient } from '@telemed/client/client'
import { sql } from 'kysely'
import { expect, onTestFinished, vi } from 'vitest'
import { openClinic } from '../clinic'
import { bugsnagStandIn } from '../stand-ins/bugsnag'
import { smtpStandIn } from '../stand-ins/smtp'
import { engine } from '../test'
import { leaksIn, POSING_MESSAGE } from './planted'

/** A clinic for one test, with a stand-in at every way out and its log at debug level. */
export async function openWatchedClinic() {
  const [bugsnag, smtp] = await Promise.all([bugsnagStandIn(), smtpStandIn()])
  const clinic = await openClinic(engine, { ...bugsnag.env, SMTP_URL: smtp.url, TELEMED_LOG: 'debug' })
  const printers = (['log', 'info', 'debug', 'warn', 'error'] as const).map((name) =>
    vi.spyOn(console, name).mockImplementation(() => {}),
  )
  onTestFinished(async () => {
    await clinic.close()
    await Promise.all([bugsnag.close(), smtp.close()])
    for (const printer of printers) printer.mockRestore()
  })

  // While `crashing` has a row, every write fails with an error that quotes it, in its message and its detail.
  for (const statement of [
    'create schema testing',
    'create table testing.crashing (words text)',
    `create function testing.crash() returns trigger language plpgsql as $$
      declare said text := (select words from testing.crashing);
      begin if said is null then return null; end if; raise exception '%', said using detail = said; end $$`,
    `do $$ declare name text; begin
      for name in select tablename from pg_tables where schemaname = current_schema() loop
        execute format('create trigger crash before insert or update or delete on %I execute function testing.crash()', name);
      end loop; end $$`,
  ])
    await sql.raw(statement).execute(clinic.db)

  async function transcripts() {
    const printed = printers.flatMap(({ mock }) => mock.calls)
    return {
      bugsnag: bugsnag.transcript(),
      expo: clinic.pushes.expo.transcript(),
      webPush: clinic.pushes.web.transcript(),
      smtp: await smtp.transcript(),
      log: [...clinic.logLines, format(...printed)].join('\n'),
    }
  }

  return {
    clinic,
    bugsnag,
    smtp,
    /** A client that takes a 500 as an answer. */
    unchecked: ({ token }: { token?: string }) =>
      createClient({ baseUrl: clinic.url, credentials: () => ({ token }) }),
    async whileCrashing<Value>(work: () => Promise<Value>) {
      await sql`insert into testing.crashing values (${POSING_MESSAGE})`.execute(clinic.db)
      return work().finally(() => sql`delete from testing.crashing`.execute(clinic.db))
    },
    /** Gives them a phone or a browser in turn, since a session has one device. */
    async equip(...members) {
      for (const [index, member] of members.entries())
        await clinic.pushes[index % 2 ? 'browserOf' : 'phoneOf'](member)
    },
    /** By way out, the planted values that took it. Each way must have been used, or its silence proves nothing. */
    async leaks() {
      await clinic.server.sweep()
      await clinic.server.services.monitor.close()
      const { expo, web } = clinic.pushes
      const traffic = [bugsnag.events, expo.messages, web.requests, smtp.received, clinic.logLines]
      expect(traffic.map(({ length }) => length > 0)).toEqual(traffic.map(() => true))
      const found = Object.entries(await transcripts()).map(([way, text]) => [way, leaksIn(text)] as const)
      return Object.fromEntries(found.filter(([, names]) => names.length > 0))
    },
  }
}
