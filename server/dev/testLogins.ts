export const TEST_LOGINS = {
  member: { email: 'member@platea.test', description: 'Member with a full history' },
  newcomer: { email: 'newcomer@platea.test', description: 'Member with 9 ratings' },
  staff: { email: 'staff@platea.test', description: 'Staff' },
};
