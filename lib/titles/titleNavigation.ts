import { router } from 'expo-router';

import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { playToggleHaptic } from '@/lib/device/haptics';

import { saveOpenedTitle } from './openedTitles';

export function openTitle(title: Schemas['TitleSummary']): void {
  saveOpenedTitle(title);
  router.push(`/titles/${title.id}`);
}

export function openRatingSheet(title: Schemas['TitleSummary']): void {
  saveOpenedTitle(title);
  playToggleHaptic();
  requireSignIn(() => router.push(`/sheets/rate/${title.id}`));
}
