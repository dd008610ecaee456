import type { PoolClient } from 'pg';

/** A person, character, genre, country or language that a title refers to. */
export interface ReferencedItem {
  id: string;
  label: string | null;
  countryCode: string | null;
  languageCode: string | null;
  sitelinkCount: number;
}

export type StagedItem = ReferencedItem & { hasBetterKnownNamesake: boolean };

export async function createItemTable(connection: PoolClient): Promise<void> {
  await connection.query(
    `CREATE TEMPORARY TABLE staged_items (
       id text PRIMARY KEY, label text, country_code text, language_code text, sitelink_count integer
     )`,
  );
}

export async function insertItems(connection: PoolClient, items: ReferencedItem[]): Promise<void> {
  await connection.query(
    `INSERT INTO staged_items
     SELECT * FROM json_to_recordset($1)
         AS records (id text, label text, "countryCode" text, "languageCode" text, "sitelinkCount" int)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(items)],
  );
}

export async function indexItemTable(connection: PoolClient): Promise<void> {
  await connection.query('CREATE INDEX ON staged_items (label); ANALYZE staged_items');
}

export async function getItemsById(
  connection: PoolClient,
  itemIds: string[],
): Promise<Map<string, StagedItem>> {
  const result = await connection.query<StagedItem>(
    `SELECT id, label,
            country_code AS "countryCode",
            language_code AS "languageCode",
            sitelink_count AS "sitelinkCount",
            EXISTS (
              SELECT FROM staged_items AS other
               WHERE other.label = own.label AND (other.sitelink_count, other.id) > (own.sitelink_count, own.id)
            ) AS "hasBetterKnownNamesake"
       FROM staged_items AS own
      WHERE id = ANY ($1)`,
    [[...new Set(itemIds)]],
  );
  return new Map(result.rows.map((item) => [item.id, item]));
}
