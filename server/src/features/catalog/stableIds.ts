import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value would change the id of every catalog title and person. */
const CATALOG_NAMESPACE = '6f1d0c52-8a47-4b1e-9d35-2c7be0a4f913';

export function getCatalogTitleId(slug: string): string {
  return createNameBasedUuid(`title:${slug}`, CATALOG_NAMESPACE);
}

export function getPersonId(personName: string): string {
  return createNameBasedUuid(`person:${personName}`, CATALOG_NAMESPACE);
}
