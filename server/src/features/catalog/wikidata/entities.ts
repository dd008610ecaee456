import { z } from 'zod';

import { nameSchema, wikidataIdSchema } from '../schemas.ts';

/** Checks no contents, since most entities are discarded. Dumps write an empty map as `[]`. */
const mapSchema = z
  .custom<Partial<Record<string, unknown>>>((value) => typeof value === 'object' && value !== null)
  .default({});

const entitySchema = z.object({
  id: z.string(),
  labels: mapSchema,
  claims: mapSchema,
  sitelinks: mapSchema,
});
export type Entity = z.infer<typeof entitySchema>;

/** A snak for "unknown value" or "no value" has no `datavalue`. */
const snakSchema = z.object({ datavalue: z.object({ value: z.unknown() }).optional() });
type Snak = z.infer<typeof snakSchema>;

const statementsSchema = z
  .array(
    z.object({
      mainsnak: snakSchema,
      rank: z.string().optional(),
      qualifiers: z.record(z.string(), z.array(snakSchema)).default({}).catch({}),
    }),
  )
  .default([]);
type Statement = z.infer<typeof statementsSchema>[number];

const labelSchema = z.object({ value: nameSchema });

export const itemValueSchema = z.object({ id: wikidataIdSchema }).transform((value) => value.id);

export function parseEntity(json: string): Entity {
  return entitySchema.parse(JSON.parse(json));
}

/** Returns the statements that are not deprecated, the preferred ones first. */
export function listStatements(entity: Entity, propertyId: string): Statement[] {
  const statements = statementsSchema.parse(entity.claims[propertyId]);
  return [
    ...statements.filter(({ rank }) => rank === 'preferred'),
    ...statements.filter(({ rank }) => rank !== 'preferred' && rank !== 'deprecated'),
  ];
}

export function readSnak<Value>(
  snak: Snak | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  return snak?.datavalue && schema.safeParse(snak.datavalue.value).data;
}

/** Returns the values of a property that `schema` accepts. */
export function listValues<Value>(
  entity: Entity,
  propertyId: string,
  schema: z.ZodType<Value>,
): Value[] {
  return listStatements(entity, propertyId)
    .map(({ mainsnak }) => readSnak(mainsnak, schema))
    .filter((value) => value !== undefined);
}

/** Returns the label in the earliest of `languages` that has a usable one. */
export function findLabel(entity: Entity, languages: string[]): string | undefined {
  return languages
    .filter((language) => language in entity.labels)
    .map((language) => labelSchema.safeParse(entity.labels[language]).data?.value)
    .find((label) => label !== undefined);
}

/** Prefers English, then Wikidata's default for all languages, then any language. */
export function findDefaultLabel(entity: Entity): string | undefined {
  return findLabel(entity, ['en', 'mul']) ?? findLabel(entity, Object.keys(entity.labels));
}
