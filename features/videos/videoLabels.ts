import { secondsInMinute } from 'date-fns/constants';

import { LIMITS } from '@/lib/api/generated/limits';
import { getFormatter } from '@/lib/i18n/formatter';
import { getLocale } from '@/lib/i18n/localeStore';
import { translate } from '@/lib/i18n/translate';

import type { Video } from './queries';

const MEGABYTE = 1024 * 1024;
const TENTHS_PER_UNIT = 10;
const { maxBytes, maxDurationSeconds } = LIMITS.video;
const maxMinutes = maxDurationSeconds / secondsInMinute;

/** Formats 245 as 4:05. */
export function formatDuration(durationSeconds: number): string {
  const seconds = String(durationSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(durationSeconds / secondsInMinute)}:${seconds}`;
}

/** Rounds up, so that a size just over the limit never reads as the limit itself. */
export function formatFileSize(sizeBytes: number): string {
  const megabytes = Math.ceil((sizeBytes * TENTHS_PER_UNIT) / MEGABYTE) / TENTHS_PER_UNIT;
  return translate('videos.megabytes', {
    value: getFormatter(getLocale()).formatNumber(megabytes),
  });
}

export function formatLimits(): string {
  return translate('videos.clip.limits', { maxMinutes, maxSize: formatFileSize(maxBytes) });
}

/** Returns null for a duration that is unknown or within the limit. */
export function getDurationError(durationSeconds: number | null): string | null {
  if (durationSeconds === null || durationSeconds <= maxDurationSeconds) return null;
  return translate('videos.clip.tooLong', {
    duration: formatDuration(durationSeconds),
    maxMinutes,
  });
}

/** Returns null for a size within the limit. */
export function getSizeError(sizeBytes: number): string | null {
  if (sizeBytes === 0) return translate('videos.errors.video_file_unavailable');
  if (sizeBytes <= maxBytes) return null;
  return translate('videos.clip.tooLarge', {
    size: formatFileSize(sizeBytes),
    maxSize: formatFileSize(maxBytes),
  });
}

/** Explains to its owner why `video` is not published. */
export function getStatusMessage({ status, failureReason, durationSec }: Video): string {
  if (failureReason === 'too_long') {
    return (
      getDurationError(durationSec) ?? translate('videos.failureReasons.too_long', { maxMinutes })
    );
  }
  if (failureReason) return translate(`videos.failureReasons.${failureReason}`);
  return translate(
    status === 'uploading' ? 'videos.unfinishedMessage' : 'videos.processingMessage',
  );
}
