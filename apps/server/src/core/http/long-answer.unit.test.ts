import { fastify } from 'fastify'
import { expect, test } from 'vitest'
import { inSlicesIfLong } from './long-answer'

test.for([1000, 1001, 2000, 2500])(
  'an answer with lists of %i reads as if written at once',
  async (length) => {
    const list = Array.from({ length }, (_, row) => ({ row, name: 'N’Diaye "Zoé"' }))
    const answer = { absent: undefined, list, none: [], sheet: null, again: list, counts: { length } }
    const app = fastify().get('/', async (_, reply) => inSlicesIfLong(reply, answer))
    const { body, headers } = await app.inject('/')
    expect(body).toBe(JSON.stringify(answer))
    expect(headers['content-type']).toBe('application/json; charset=utf-8')
    expect('content-length' in headers).toBe(length <= 1000)
  },
)
