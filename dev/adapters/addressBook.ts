import type { AddressBook } from '@/lib/device/addressBook';

const SAMPLE_ADDRESSES = 'member@platea.test, newcomer@platea.test, staff@platea.test';

let typedAddresses: string[] = [];

/** Asks for the contacts in a prompt. Canceling the prompt denies the permission. */
export const browserAddressBook: AddressBook = {
  async requestPermission() {
    const answer = window.prompt(
      'Contacts: emails and numbers, separated by commas',
      SAMPLE_ADDRESSES,
    );
    typedAddresses = answer?.split(',') ?? [];
    return answer !== null;
  },
  readAddresses: async () => ({
    emails: typedAddresses.filter((address) => address.includes('@')),
    phoneNumbers: typedAddresses.filter((address) => !address.includes('@')),
  }),
  openSettings: async () => window.alert('A phone opens its settings here.'),
};
