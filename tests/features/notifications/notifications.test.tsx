import { act, fireEvent, screen } from '@testing-library/react-native';

import { signOut } from '@/features/auth/account';
import { NotificationSettingsScreen } from '@/features/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/features/notifications/NotificationsScreen';
import { useNotificationEffects } from '@/features/notifications/useNotificationEffects';
import type { Schemas } from '@/lib/api/types';
import type { Push } from '@/lib/device/push';
import { createCurrentUser } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { createFakePush } from '@/tests/support/fakePush';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const PREFERENCES = { like: true, comment: true, reply: true, follow: true, communityPost: true };
const user = createCurrentUser();
const notification: Schemas['Notification'] = {
  id: 'notification-1',
  type: 'like',
  actor: createCurrentUser({ displayName: 'Ana' }),
  previousActor: createCurrentUser({ displayName: 'Caio' }),
  actorCount: 1,
  contentType: 'review',
  subjectName: 'Coco',
  excerpt: null,
  title: null,
  path: '/reviews/1',
  isRead: false,
  updatedAt: '2027-01-01T12:00:00.123456Z',
};

describe('NotificationsScreen', () => {
  function renderNotification(overrides: Partial<Schemas['Notification']> = {}) {
    mockApiRoute('GET /notifications', {
      items: [{ ...notification, ...overrides }],
      nextCursor: null,
    });
    return renderScreen(<NotificationsScreen />, { user });
  }

  it.each<[string, Partial<Schemas['Notification']>]>([
    ['Ana and Caio commented on your review', { type: 'comment', actorCount: 2 }],
    ['Ana and 4 others started following you', { type: 'follow', actorCount: 5 }],
    [
      '%{count} <actor> liked your review',
      { actor: createCurrentUser({ displayName: '%{count} <actor>' }) },
    ],
  ])('shows the headline "%s"', async (expectedHeadline, overrides) => {
    await renderNotification(overrides);

    expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
  });

  it('marks as read up to the latest notification that it shows', async () => {
    await renderNotification();
    await advanceTime(1);

    expect(getApiRequests('POST /notifications/read')).toMatchObject([
      { body: { until: notification.updatedAt } },
    ]);
  });
});

describe('settings and push', () => {
  function SettingsWithEffects() {
    useNotificationEffects();
    return <NotificationSettingsScreen />;
  }

  async function renderSettings(pushOverrides: Partial<Push> = {}) {
    const push = createFakePush(pushOverrides);
    mockApiRoute('GET /me/notification-preferences', PREFERENCES);
    mockApiRoute('PUT /me/push-token', null);
    await renderScreen(<SettingsWithEffects />, { user, adapters: { push } });
    await screen.findByLabelText('Likes');
    return push;
  }

  it('reverts a switch whose change is not saved', async () => {
    mockApiRoute('PATCH /me/notification-preferences', throwNetworkError);
    await renderSettings();

    fireEvent(screen.getByLabelText('Likes'), 'valueChange', false);
    await screen.findByText(/You’re offline/);
    await advanceTime(1);

    // `toBeChecked` does not recognize Android's native switch, which calls its value `on`.
    const { value, on } = screen.getByLabelText('Likes').props;
    expect(value ?? on).toBe(true);
  });

  it('registers the device token once permission is granted', async () => {
    await renderSettings();

    fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
    await screen.findByText(/are allowed/);
    await advanceTime(1);

    expect(getApiRequests('PUT /me/push-token')).toMatchObject([
      { body: { platform: 'ios', token: 'device-token' } },
    ]);
  });

  it('links to system settings after a denial', async () => {
    const push = await renderSettings({ getPermission: async () => 'denied' });

    fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

    expect(push.openSettings).toHaveBeenCalled();
  });

  it('unregisters the device on sign-out', async () => {
    const push = await renderSettings({ getPermission: async () => 'granted' });

    await act(signOut);

    expect(push.unregisterDevice).toHaveBeenCalled();
  });

  it('opens the route of a tapped push message', async () => {
    const watchTaps = jest.fn<() => void, Parameters<Push['watchTaps']>>(() => () => {});
    await renderSettings({ watchTaps });

    await act(async () => watchTaps.mock.lastCall?.[0]('/reviews/1'));

    expect(screen).toHavePathname('/reviews/1');
  });
});
