import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup'
import { type EndpointGroups, namedEndpoints } from './api'
import { type Endpoint, HEADERS, hasJsonBody, pathFields } from './endpoint'
import { ERRORS } from './errors'

type Json = Record<string, unknown>

const BYTES = { 'application/octet-stream': {} }

export function openApiDocument(groups: EndpointGroups, version: string): Json {
  const paths: Record<string, Json> = {}
  for (const [name, endpoint] of namedEndpoints(groups)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) }
  }

  const code = { type: 'string', enum: Object.keys(ERRORS) }
  const properties = { code, message: { type: 'string' }, fields: { type: 'object' } }
  return {
    openapi: '3.1.0',
    info: { title: 'Telemed', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: { type: 'object', required: ['code', 'message'], properties } },
    },
  }
}

function operation(name: string, endpoint: Endpoint): Json {
  const inPath = pathFields(endpoint)
  const { fields } = endpoint.input.describe()
  const bodies = endpoint.variants
    ? [...new Set(Object.values(endpoint.variants))]
    : [endpoint.input.omit(inPath as never[])]
  const parameters = Object.entries(fields)
    .filter(([field]) => inPath.includes(field) || !hasJsonBody(endpoint))
    .map(([field, description]) => ({
      name: field,
      in: inPath.includes(field) ? 'path' : 'query',
      ...(endpoint.upload && field === 'name' && { name: HEADERS.fileName, in: 'header' }),
      required: !(description as SchemaDescription).optional,
      schema: jsonSchema(description),
    }))

  return {
    operationId: name,
    tags: [name.split('.')[0]],
    summary: endpoint.summary,
    description: `Callers: ${endpoint.callers}.`,
    security: endpoint.callers === 'anyone' ? [] : [{ bearer: [] }],
    parameters,
    ...(endpoint.upload && { requestBody: { required: true, content: BYTES } }),
    ...(hasJsonBody(endpoint) && { requestBody: { content: json(...bodies) } }),
    responses: {
      200: { description: 'Done', content: endpoint.output === 'file' ? BYTES : json(endpoint.output) },
      default: {
        description: 'Refused or failed',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
      },
    },
  }
}

function json(...alternatives: { describe(): SchemaDescription }[]): Json {
  const schemas = alternatives.map((schema) => jsonSchema(schema.describe()))
  return { 'application/json': { schema: schemas.length > 1 ? { oneOf: schemas } : schemas[0] } }
}

function jsonSchema(description: SchemaFieldDescription): Json {
  const { type, nullable, oneOf, meta, fields, innerType } = description as SchemaDescription &
    Partial<SchemaObjectDescription & SchemaInnerTypeDescription>
  const members = Object.entries(fields ?? {})
  return {
    type: nullable ? [type, 'null'] : type,
    ...meta,
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...(innerType && { items: jsonSchema(innerType as SchemaFieldDescription) }),
    ...(fields && {
      properties: Object.fromEntries(members.map(([name, member]) => [name, jsonSchema(member)])),
      required: members.filter(([, member]) => !(member as SchemaDescription).optional).map(([name]) => name),
    }),
  }
}
