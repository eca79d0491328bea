import { ERRORS } from '@telemed/contract/errors'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { refusalOf } from '../failures'
import { Refused } from '../refusal'
import type { Services } from '../services'

/** A client that is still sending cannot read its refusal, so a body up to this size is read and dropped. */
const MAX_DRAINED_BYTES = 10 * MAX_DOCUMENT_BYTES

const BAD_REQUESTS: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: 'The body is not as long as its Content-Length.',
  FST_ERR_BAD_URL: 'The address is not validly percent-encoded.',
  FST_ERR_MAX_PARAM_LENGTH: 'A part of the address is too long.',
  ECONNRESET: 'The body was cut short.',
}

export function answerError(
  services: Services,
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const cause = error instanceof Refused ? error : (asBadRequest(error) ?? error)
  const { body } = refusalOf(services, cause, { route: request.routeOptions.url })

  if (Number(request.headers['content-length'] ?? 0) <= MAX_DRAINED_BYTES) reply.removeHeader('connection')
  else reply.header('connection', 'close')
  reply.removeHeader('content-disposition').removeHeader('content-length')
  reply.status(ERRORS[body.code][0]).type('application/json').send(body)
}

function asBadRequest({ code, statusCode = 500 }: FastifyError): Refused | null {
  if (statusCode === 413) return new Refused('too_large')
  if (statusCode === 415) return new Refused('not_json')
  return statusCode < 500 ? new Refused('invalid', BAD_REQUESTS[code]) : null
}
