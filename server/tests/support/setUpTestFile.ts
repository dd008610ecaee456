import { afterAll } from 'vitest';

import { startTestServer, stopTestServer } from './testServer.ts';

// Not in `beforeAll`, so that a test file can arrange data at its top level.
await startTestServer();
afterAll(stopTestServer);
