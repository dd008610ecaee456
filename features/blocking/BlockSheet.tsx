import { Redirect } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconList } from '@/components/IconList';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { showToast } from '@/components/showToast';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { blockUser } from './actions';
import { useBlockRequestStore, type BlockRequest } from './useBlockActions';

function BlockButtons({ user, onBlocked }: BlockRequest) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: blockUser,
    onSuccess: () => {
      playToggleHaptic();
      showToast({ message: t('blocking.block.done', { name: user.displayName }) });
      closeSheet(onBlocked);
    },
  });

  return (
    <>
      <Button
        label={t('blocking.block.confirm')}
        variant="danger"
        isLoading={isPending}
        onPress={() => mutate(user.id)}
      />
      <Button
        label={t('common.cancel')}
        variant="ghost"
        disabled={isPending}
        onPress={() => closeSheet()}
      />
    </>
  );
}

export function BlockSheet() {
  const { t } = useTranslation();
  const { request } = useBlockRequestStore();
  if (!request) return <Redirect href="/settings/blocked" />;

  const title = t('blocking.block.title', { name: request.user.displayName });

  return (
    <Sheet label={title} footer={<BlockButtons {...request} />}>
      <View className="flex-row items-center gap-gap pb-gutter">
        <UserAvatar user={request.user} size={48} />
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
      </View>
      <IconList
        items={[
          { icon: 'eye-off-outline', text: t('blocking.block.effects.visibility') },
          { icon: 'person-remove-outline', text: t('blocking.block.effects.interaction') },
          { icon: 'notifications-off-outline', text: t('blocking.block.effects.notification') },
        ]}
      />
      <Text variant="metadata" className="pt-4">
        {t('blocking.block.exceptions')}
      </Text>
    </Sheet>
  );
}
