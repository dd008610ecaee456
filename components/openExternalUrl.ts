import { openURL } from 'expo-linking';

import { translate } from '@/lib/i18n/translate';

import { showToast } from './showToast';

/** Opens `url` in another app, and shows `failureMessage` when no app handles it. */
export function openExternalUrl(
  url: string,
  failureMessage = translate('common.linkFailed'),
): void {
  openURL(url).catch(() => showToast({ message: failureMessage }));
}
