import type { Href } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { listLegalLinks } from '@/features/legal/legalDocuments';
import type { CurrentUser } from '@/lib/auth/session';
import type { Locale } from '@/lib/i18n/locales';
import { getTranslator } from '@/lib/i18n/translate';

import { LANGUAGE_OPTIONS } from './languageOptions';

interface SettingsRow {
  icon: IconName;
  label: string;
  href: Href;
  value?: string;
  description?: string;
  isDestructive?: boolean;
}

interface SettingsSection {
  title: string;
  rows: SettingsRow[];
}

/** Returns the sections that `user` sees; null is a visitor. */
export function listSettingsSections(user: CurrentUser | null, locale: Locale): SettingsSection[] {
  const t = getTranslator(locale);
  const languageRow: SettingsRow = {
    icon: 'language-outline',
    label: t('settings.language'),
    value: LANGUAGE_OPTIONS.find((option) => option.value === locale)?.label,
    href: '/sheets/language',
  };
  const aboutSection: SettingsSection = {
    title: t('settings.sections.about'),
    rows: [
      ...listLegalLinks(t),
      { icon: 'ribbon-outline', label: t('settings.credits.heading'), href: '/settings/credits' },
    ],
  };

  if (!user) {
    return [
      { title: t('settings.sections.preferences'), rows: [languageRow] },
      aboutSection,
      {
        title: t('settings.sections.account'),
        rows: [{ icon: 'log-in-outline', label: t('common.signIn'), href: '/sheets/sign-in' }],
      },
    ];
  }

  // Until onboarding is complete, the next launch would ask for the name again.
  const profileHref = user.isOnboarded ? '/settings/profile' : '/onboarding/profile';
  const staffSection: SettingsSection = {
    title: t('moderation.settingsSection'),
    rows: [
      {
        icon: 'shield-checkmark-outline',
        label: t('moderation.heading'),
        description: t('moderation.settingsDescription'),
        href: '/moderation',
      },
    ],
  };
  return [
    ...(user.role === 'staff' ? [staffSection] : []),
    {
      title: t('settings.sections.profile'),
      rows: [
        { icon: 'person-outline', label: t('profile.edit.heading'), href: profileHref },
        { icon: 'person-add-outline', label: t('friends.heading'), href: '/find-friends' },
      ],
    },
    {
      title: t('settings.sections.preferences'),
      rows: [
        languageRow,
        {
          icon: 'notifications-outline',
          label: t('notifications.heading'),
          href: '/settings/notifications',
        },
        {
          icon: 'lock-closed-outline',
          label: t('settings.privacy.heading'),
          href: '/settings/privacy',
        },
        { icon: 'ban-outline', label: t('blocking.list.heading'), href: '/settings/blocked' },
      ],
    },
    aboutSection,
    {
      title: t('settings.sections.account'),
      rows: [
        {
          icon: 'cloud-upload-outline',
          label: t('imports.heading'),
          description: t('imports.sourcesHint'),
          href: '/import',
        },
        { icon: 'download-outline', label: t('dataExport.heading'), href: '/export' },
        {
          icon: 'log-out-outline',
          label: t('settings.signOut.action'),
          description: user.email,
          href: '/sheets/sign-out',
          isDestructive: true,
        },
        {
          icon: 'trash-outline',
          label: t('account.deletion.action'),
          href: '/settings/delete-account',
          isDestructive: true,
        },
      ],
    },
  ];
}
