import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PendingMarker } from '@/components/PendingMarker';
import { showToast } from '@/components/showToast';
import { Text } from '@/components/Text';
import { getErrorCodeMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { MutationDefinition, QueuedMutation } from '@/lib/offline/mutationDefinition';
import { removeMutation, retryMutation } from '@/lib/offline/mutationQueue';

interface QueuedEditRowProps {
  mutation: QueuedMutation;
  /** Undefined for a kind that this version of the app does not know. */
  definition: MutationDefinition | undefined;
}

function RecoveryActions({ mutation, definition }: QueuedEditRowProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const typedText = definition?.getTypedText?.(mutation.payload);

  function showStorageError() {
    showToast({ message: t('sync.saveFailed') });
  }

  function discardEdit() {
    removeMutation(mutation.id).catch(showStorageError);
  }

  return (
    <View className="gap-1.5">
      {isConfirmingDiscard ? (
        <View className="flex-row flex-wrap gap-x-2">
          <Button
            size="small"
            variant="secondary"
            label={t('sync.keepTypedText')}
            onPress={() => setIsConfirmingDiscard(false)}
          />
          <Button
            size="small"
            variant="danger"
            label={t('sync.discardTypedText')}
            onPress={discardEdit}
          />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">
          {definition && (
            <Button
              size="small"
              variant="secondary"
              icon="refresh"
              label={t('sync.retry')}
              onPress={() => void retryMutation(mutation, definition).catch(showStorageError)}
            />
          )}
          <Button
            size="small"
            variant="ghost"
            label={t('sync.discard')}
            onPress={typedText ? () => setIsConfirmingDiscard(true) : discardEdit}
          />
        </View>
      )}
      {typedText ? (
        <View className="gap-1.5 rounded-input bg-surface-raised p-3.5">
          <Text variant="metadata">{t('sync.typedTextHint')}</Text>
          <Text selectable>{typedText}</Text>
        </View>
      ) : null}
    </View>
  );
}

export function QueuedEditRow({ mutation, definition }: QueuedEditRowProps) {
  const { t } = useTranslation();
  const description = definition?.describeEdit(mutation.payload);
  const { failureCode } = mutation;

  return (
    <View className="gap-1.5 border-t border-divider py-gap">
      <View className="flex-row items-center gap-gap">
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {description?.subject ?? t('sync.unknownEdit')}
          </Text>
          {description && <Text variant="metadata">{description.action}</Text>}
        </View>
        <PendingMarker status={failureCode === null ? 'pending' : 'failed'} />
      </View>
      {failureCode !== null && (
        <>
          <Text color="foreground-muted">{getErrorCodeMessage(failureCode)}</Text>
          <RecoveryActions mutation={mutation} definition={definition} />
        </>
      )}
    </View>
  );
}
