import { createHash } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import type * as ExpoCrypto from 'expo-crypto';

import { normalizePhoneNumber } from '@/features/friends/contactHashes';
import { FindFriendsScreen } from '@/features/friends/FindFriendsScreen';
import { matchContacts } from '@/features/friends/matchContacts';
import { createProfile } from '@/tests/features/profile/factories';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAddressBook } from '@/tests/support/fakeAdapters';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const MATCH_PAGE = { items: [createProfile()], nextCursor: null };

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function createLargeAddressBook(emailCount: number) {
  const emails = Array.from({ length: emailCount }, (_, index) => `fan${index}@example.com`);
  return createFakeAddressBook({ emails });
}

beforeEach(() => {
  jest
    .spyOn(jest.requireMock<typeof ExpoCrypto>('expo-crypto'), 'digestStringAsync')
    .mockImplementation(async (_algorithm, text) => computeSha256(text));
  mockApiRoute('POST /friends/match', MATCH_PAGE);
});

describe('normalizePhoneNumber', () => {
  it.each([
    ['(415) 555-0132', 'US', '+14155550132'],
    ['011 52 55 1234 5678', 'US', '+525512345678'],
    ['+52 1 55 1234 5678', 'US', '+525512345678'],
    ['+5215512345678', 'MX', '+525512345678'],
    ['55 1234 5678', 'MX', '+525512345678'],
    ['044 55 1234 5678', 'MX', '+525512345678'],
    ['+54 9 11 2345-6789', null, '+5491123456789'],
    ['+54 11 2345-6789', 'BR', '+5491123456789'],
    ['011 15-2345-6789', 'AR', '+5491123456789'],
    ['11 2345-6789', 'AR', '+5491123456789'],
    ['(11) 91234-5678', 'BR', '+5511912345678'],
    ['0 21 11 91234-5678', 'BR', '+5511912345678'],
    ['55 1234 5678', '419', null],
    ['911', 'US', null],
    ['', 'US', null],
  ])('reads %j in region %s as %s', (text, regionCode, expected) => {
    expect(normalizePhoneNumber(text, regionCode)).toBe(expected);
  });
});

describe('matchContacts', () => {
  it('sends one hash for each distinct address', async () => {
    const addressBook = createFakeAddressBook({
      emails: [' Ana@Example.com', 'ana@example.com'],
      phoneNumbers: ['+52 1 55 1234 5678', '+52 55 1234 5678', '*611'],
    });

    await matchContacts(addressBook);

    expect(getApiRequests('POST /friends/match').map(({ body }) => body)).toEqual([
      { hashes: ['ana@example.com', '+525512345678'].map(computeSha256) },
    ]);
  });

  it('sends at most 1,000 hashes in a request', async () => {
    await matchContacts(createLargeAddressBook(1001));

    expect(getApiRequests('POST /friends/match')[1]?.body?.hashes).toHaveLength(1);
  });

  it('keeps earlier matches when the daily limit is reached', async () => {
    const replies = [MATCH_PAGE, createErrorResponse(429, 'rate_limited')];
    mockApiRoute('POST /friends/match', () => replies.shift() ?? null);

    const result = await matchContacts(createLargeAddressBook(1001));

    expect(result).toEqual({ status: 'limited', users: MATCH_PAGE.items });
  });
});

describe('FindFriendsScreen', () => {
  it('does not ask for the permission on opening', async () => {
    const { adapters } = await renderScreen(<FindFriendsScreen />, { user: createCurrentUser() });

    expect(adapters.addressBook.requestPermission).not.toHaveBeenCalled();
  });

  it('leaves a matched contact out of the suggestions', async () => {
    const otherProfile = createProfile({ displayName: 'Iris Patel' });
    mockApiRoute('GET /suggested-users', {
      items: [...MATCH_PAGE.items, otherProfile],
      nextCursor: null,
    });
    await renderScreen(<FindFriendsScreen />, {
      user: createCurrentUser(),
      adapters: { addressBook: createLargeAddressBook(1) },
    });
    await screen.findByText('Iris Patel');

    fireEvent.press(screen.getByText('Check my contacts'));
    await screen.findByText('You may know');

    expect(screen.getAllByText(/^@/)).toHaveLength(2);
  });

  it('offers an invite after the permission is denied', async () => {
    const user = createCurrentUser();
    const { adapters } = await renderScreen(<FindFriendsScreen />, {
      user,
      adapters: { addressBook: createFakeAddressBook(null) },
    });

    fireEvent.press(screen.getByText('Check my contacts'));
    await screen.findByText('No access to contacts');
    fireEvent.press(screen.getByText('Share an invite'));

    expect(adapters.shareSheet.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringContaining(`/share/users/${user.id}`) }),
    );
  });
});
