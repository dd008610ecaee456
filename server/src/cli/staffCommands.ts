import { Command } from 'commander';

import { updateUserRole } from '../features/moderation/userQueries.ts';
import type { SessionUser } from '../http/access.ts';
import { runWithServices } from './commandServices.ts';

function assignRole(email: string, role: SessionUser['role']): Promise<void> {
  return runWithServices(async ({ db }) => {
    if (!(await updateUserRole(db, email, role))) {
      throw new Error(`No account has email=${email}. The user must sign in once first.`);
    }
    console.log(`${email} has role=${role}.`);
  });
}

export const grantStaffCommand = new Command('grant-staff')
  .description('let an account moderate')
  .argument('<email>', 'the address that the account signs in with')
  .action((email: string) => assignRole(email, 'staff'));

export const revokeStaffCommand = new Command('revoke-staff')
  .description('make a staff account an ordinary member')
  .argument('<email>', 'the address that the account signs in with')
  .action((email: string) => assignRole(email, 'member'));
