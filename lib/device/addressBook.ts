import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

/** As typed in the address book. Names are never read. */
export interface ContactAddresses {
  emails: string[];
  phoneNumbers: string[];
}

export interface AddressBook {
  /** Prompts if the system still allows it. Resolves to whether contacts can be read. */
  requestPermission(): Promise<boolean>;
  readAddresses(): Promise<ContactAddresses>;
  openSettings(): Promise<void>;
}

export const nativeAddressBook: AddressBook = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,
  async readAddresses() {
    const contacts = await Contact.getAllDetails([ContactField.EMAILS, ContactField.PHONES]);
    return {
      emails: contacts.flatMap((contact) => contact.emails).flatMap((email) => email.address ?? []),
      phoneNumbers: contacts
        .flatMap((contact) => contact.phones)
        .flatMap((phone) => phone.number ?? []),
    };
  },
  openSettings: () => Linking.openSettings(),
};
