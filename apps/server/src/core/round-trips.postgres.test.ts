import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import pg from 'pg'
import { onTestFinished, vi } from 'vitest'
import { checkedClient } from '#testing/checked-client'
import { QUESTION } from '#testing/clinic'
import { expect, test } from '#testing/test'
import { startServer } from '../server'

test('the hot paths keep to their counts of statements and round trips', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId, patientId } = await clinic.expertise({ from: gp, to: ana })
  const { conversationId } = await clinic.network({ owner: gp, members: [ana] })
  const request = {
    type: 'expertise',
    patientId,
    expertId: ana.id,
    question: QUESTION,
    urgency: 'routine',
    consent: true,
  }
  const { config, clock, log } = clinic.server.services

  // On a server without sweeps, every statement but the relay's is the request's.
  await clinic.restart(async () => {
    const server = await startServer({
      config: { ...config, port: 0 },
      clock,
      log,
      onFatal: console.error,
      sweeps: false,
    })
    const me = checkedClient(() => server.url, gp.token)
    const count = { statements: 0, trips: 0, unanswered: 0 }
    const { query } = pg.Client.prototype
    vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (statement, ...rest) {
      if (String(statement.text ?? statement).includes('pg_notify'))
        return query.call(this, statement, ...rest)
      count.statements++
      if (count.unanswered++ === 0) count.trips++
      return query.call(this, statement, ...rest).finally(() => count.unanswered--)
    })
    onTestFinished(() => void vi.restoreAllMocks())
    async function cost(call) {
      Object.assign(count, { statements: 0, trips: 0 })
      await must(call())
      return `${count.statements} in ${count.trips}`
    }

    // Each includes the look-up of the session.
    const costs = {
      home: await cost(() => me.home.get()),
      search: await cost(() => me.patients.search({ q: 'ber' })),
      open: await cost(() => me.acts.get({ actId })),
      send: await cost(() => me.acts.create({ ...request, id: randomUUID() })),
      chat: await cost(() => me.chat.send({ conversationId, id: randomUUID(), body: 'Hello' })),
    }
    vi.restoreAllMocks()
    await server.close()
    expect(costs).toEqual({
      home: '2 in 2',
      search: '2 in 2',
      open: '3 in 3',
      send: '7 in 5',
      chat: '7 in 3',
    })
  })
})
