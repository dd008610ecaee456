import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { decideCase } from './actions';
import type { CaseSummary } from './queries';
import { useDecision } from './useDecision';

type CaseButtonsProps = { moderationCase: CaseSummary; size: 'small' | 'large' };

export function CaseButtons({
  moderationCase: { id, targetType, targetId },
  size,
}: CaseButtonsProps) {
  const { t } = useTranslation();
  const decision = useDecision((action: Schemas['ModerationCaseAction']) => decideCase(id, action));
  const pendingAction = decision.isPending ? decision.variables : undefined;

  return (
    <ButtonRow>
      <Button
        label={t('moderation.cases.dismiss')}
        icon="checkmark"
        variant="secondary"
        size={size}
        isLoading={pendingAction === 'dismiss'}
        disabled={pendingAction === 'hide'}
        onPress={() => decision.mutate('dismiss')}
      />
      {targetType === 'profile' ? (
        <Button
          label={t('moderation.suspension.confirm')}
          icon="person-remove-outline"
          variant="danger"
          size={size}
          disabled={decision.isPending}
          onPress={() => router.push(`/sheets/suspend/${targetId}`)}
        />
      ) : (
        <Button
          label={t('moderation.cases.hide')}
          icon="eye-off-outline"
          variant="danger"
          size={size}
          isLoading={pendingAction === 'hide'}
          disabled={pendingAction === 'dismiss'}
          onPress={() => decision.mutate('hide')}
        />
      )}
    </ButtonRow>
  );
}
