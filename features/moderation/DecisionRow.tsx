import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconCircle } from '@/components/IconCircle';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

import type { Decision } from './queries';
import { useUndo } from './useDecision';

const ACTION_STYLES = {
  autoHide: { icon: 'flash-outline', color: 'accent' },
  hide: { icon: 'eye-off-outline', color: 'danger' },
  dismiss: { icon: 'checkmark', color: 'foreground-muted' },
  suspend: { icon: 'person-remove-outline', color: 'danger' },
  approveTitle: { icon: 'film-outline', color: 'success' },
  mergeTitle: { icon: 'git-merge-outline', color: 'info' },
} as const;

function openSubject({ caseId, title }: Decision): void {
  if (title) openTitle(title);
  else router.push(`/moderation/${caseId}`);
}

function useSubjectLabel({ targetType, caseId, author, title, mergedTitleName }: Decision): string {
  const { t } = useTranslation();

  if (title && mergedTitleName) {
    return t('moderation.decisions.mergedTitles', { source: mergedTitleName, target: title.name });
  }
  if (title) return joinMetadata([title.name, title.year]);
  return joinMetadata([
    targetType && t(`contents.types.${targetType}`),
    author && `@${author.handle}`,
    !caseId && t('moderation.decisions.deletedTarget'),
  ]);
}

export function DecisionRow({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const undo = useUndo();
  const subjectLabel = useSubjectLabel(decision);
  const { id, action, excerpt, moderator, createdAt, undoneAt, undoneBy } = decision;

  return (
    <View className="flex-row gap-gap py-3.5">
      <IconCircle diameter={40} {...ACTION_STYLES[action]} />
      <View className="flex-1 gap-0.5">
        <Touchable
          disabled={!decision.caseId && !decision.title}
          className="min-h-touch gap-0.5"
          onPress={() => openSubject(decision)}
        >
          <Text variant="rowTitle" color={undoneAt ? 'foreground-subtle' : 'foreground'}>
            {t(`moderation.outcomes.${action}`)}
          </Text>
          <Text variant="label" color="foreground-muted">
            {subjectLabel}
          </Text>
          {excerpt ? (
            <Text variant="label" weight="regular" color="foreground-muted" numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
        </Touchable>
        <View className="flex-row flex-wrap items-center justify-between gap-x-gap">
          <Text variant="metadata" className="shrink">
            {joinMetadata([moderator?.displayName, format.formatRelativeTime(createdAt)])}
          </Text>
          {decision.isUndoable && (
            <Button
              label={t(action === 'suspend' ? 'moderation.suspension.lift' : 'common.undo')}
              variant="outline"
              size="small"
              isLoading={undo.isPending && undo.variables === id}
              onPress={() => undo.mutate(id)}
            />
          )}
        </View>
        {undoneAt !== null && (
          <Text variant="metadata" color="accent">
            {joinMetadata([
              t('moderation.decisions.undoneBy', {
                name: undoneBy?.displayName ?? t('contents.deletedUser'),
              }),
              format.formatRelativeTime(undoneAt),
            ])}
          </Text>
        )}
      </View>
    </View>
  );
}
