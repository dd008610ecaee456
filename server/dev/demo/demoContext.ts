import type { PoolClient } from 'pg';

import type { MediaStorage } from '../../src/adapters/storage.ts';
import type { Locale } from '../../src/locales.ts';

export interface DemoUser {
  id: string;
  email: string;
  handle: string;
  locale: Locale;
}

/** What each feature's demo loader receives. All loaders share one transaction. */
export interface DemoContext {
  db: PoolClient;
  storage: MediaStorage;
  secret: string;
  users: DemoUser[];
}
