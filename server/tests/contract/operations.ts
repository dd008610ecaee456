import { readFileSync } from 'node:fs';

import { z } from 'zod';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function inlineReferences(node) {
  const resolveReference = (_key, value) =>
    value?.$ref ? document.components.schemas[value.$ref.split('/').at(-1)] : value;
  return JSON.parse(JSON.stringify(node, resolveReference));
}

/** Lists the parameters and body fields. A nullable or union field takes its first schema. */
function listInputs({ parameters = [], requestBody }) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  const bodyFields = Object.entries(bodySchema?.properties ?? {}).map(([name, schema]) => ({
    in: 'body',
    name,
    schema,
    required: bodySchema.required?.includes(name),
  }));
  return [...parameters, ...bodyFields].map(({ in: location, name, schema, required }) => ({
    location,
    name,
    schema: schema.anyOf?.[0] ?? schema,
    isRequired: required === true,
  }));
}

/** Every operation of the OpenAPI file. `name` has the form `GET /titles/{id}`. */
const operations = Object.entries(inlineReferences(document.paths)).flatMap(([path, definitions]) =>
  Object.entries(definitions).map(([method, definition]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: definition['x-access'],
    inputs: listInputs(definition),
    contentType: Object.keys(definition.requestBody?.content ?? {})[0],
    responses: definition.responses,
  })),
);

/** Returns a `[name, operation]` row for `it.each` per operation that matches `predicate`. */
export function selectOperations(predicate = () => true) {
  return operations.filter(predicate).map((operation) => [operation.name, operation]);
}

const validatorsBySchema = new Map();

function getValidator(schema) {
  if (!validatorsBySchema.has(schema)) validatorsBySchema.set(schema, z.fromJSONSchema(schema));
  return validatorsBySchema.get(schema);
}

/**
 * Describes how `response` is a server error or departs from the OpenAPI file, or returns null.
 * The schema of an error response admits only the codes in `ErrorCode`.
 */
export function findContractViolation({ responses }, { status, type, body }) {
  if (status >= 500) return `status=${status}`;

  const definition = status >= 400 ? responses.default : responses[status];
  if (!definition) return `status=${status} is undocumented`;
  if (!definition.content) return null;
  if (!definition.content[type]) return `contentType=${type} is undocumented`;

  const { error } = getValidator(definition.content[type].schema).safeParse(body);
  return error ? z.prettifyError(error) : null;
}
