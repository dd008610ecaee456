import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { createStaffUser } from '../support/moderation.ts';
import { databaseUrl } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

function runCommand(commandName, email) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', commandName, email],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

it('opens the queue with grant-staff', async () => {
  const user = await createUser();

  await runCommand('grant-staff', user.email);

  await user.api.get('/moderation/cases').expect(200);
});

it('closes the queue with revoke-staff', async () => {
  const staff = await createStaffUser();

  await runCommand('revoke-staff', staff.email);

  await staff.api.get('/moderation/cases').expect(403);
});

it('exits with status 1 for an unknown email', async () => {
  await expect(runCommand('grant-staff', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has email=nobody@example.com'),
  });
});
