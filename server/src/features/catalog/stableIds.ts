import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value would change the id of every catalog title and person. */
const CATALOG_NAMESPACE = '6f1d0c52-8a47-4b1e-9d35-2c7be0a4f913';

/** `key` is a slug or a Wikidata id. */
export function getCatalogTitleId(key: string): string {
  return createNameBasedUuid(`title:${key}`, CATALOG_NAMESPACE);
}

export function getPersonId(personName: string, personKey?: string): string {
  const uniqueName = personKey ? `${personName}:${personKey}` : personName;
  return createNameBasedUuid(`person:${uniqueName}`, CATALOG_NAMESPACE);
}
