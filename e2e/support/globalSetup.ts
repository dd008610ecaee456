import { authenticateDemoUsers } from './demoUsers';
import { startApiServer } from './startApiServer';
import { startPreviewServer } from './startPreviewServer';

/** Starts each server whose address is not already set. Workers inherit the two variables. */
export default async function startServers(): Promise<() => Promise<void>> {
  const [apiServer, previewServer] = await Promise.all([
    process.env.E2E_API_URL ? undefined : startApiServer(),
    process.env.E2E_APP_URL ? undefined : startPreviewServer(),
  ]);
  process.env.E2E_API_URL ??= apiServer?.url;
  process.env.E2E_APP_URL ??= previewServer?.url;
  await authenticateDemoUsers();

  return async function stopServers() {
    await Promise.all([apiServer?.stopServer(), previewServer?.stopServer()]);
  };
}
