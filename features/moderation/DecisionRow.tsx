import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

import type { Decision } from './queries';
import { useUndo } from './useDecision';

const ICON_SIZE = 18;

const ACTION_STYLES = {
  autoHide: { icon: 'flash-outline', color: 'accent', className: 'bg-accent/15' },
  hide: { icon: 'eye-off-outline', color: 'danger', className: 'bg-danger/15' },
  dismiss: { icon: 'checkmark', color: 'foreground-muted', className: 'bg-control' },
  suspend: { icon: 'person-remove-outline', color: 'danger', className: 'bg-danger/15' },
  approveTitle: { icon: 'film-outline', color: 'success', className: 'bg-success/15' },
  mergeTitle: { icon: 'git-merge-outline', color: 'info', className: 'bg-info/15' },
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
  const { icon, color, className } = ACTION_STYLES[action];

  return (
    <View className="flex-row gap-gap py-3.5">
      <View className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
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
        <View className="flex-row items-center gap-gap">
          <Text variant="metadata" className="flex-1">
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
