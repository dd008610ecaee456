import { useState, type ComponentProps } from 'react';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { LabeledAction } from '@/components/LabeledAction';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useShareContent } from './useShareContent';

/** `onPress` is called after the menu has closed, so it may navigate or open another sheet. */
export type ContentAction = LabeledAction & { icon: IconName; isDestructive?: boolean };

type ContentMenuProps = {
  content: { id: string; author: Schemas['UserSummary'] | null; isHidden: boolean };
  type: Schemas['ContentType'];
  /** The text that accompanies the link. Omit it for content that cannot be shared. */
  shareMessage?: string;
  actions?: readonly ContentAction[];
  variant?: ComponentProps<typeof IconButton>['variant'];
};

function ActionRows({ actions }: { actions: ContentAction[] }) {
  const { closeSheet } = useSheet();

  return actions.map((action) => (
    <MenuRow
      key={action.label}
      {...action}
      accessory={null}
      onPress={() => closeSheet(action.onPress)}
    />
  ));
}

/** The overflow button of any content, with its sheet. Renders nothing if there is no action. */
export function ContentMenu({
  content,
  type,
  shareMessage,
  actions = [],
  variant,
}: ContentMenuProps) {
  const { t } = useTranslation();
  const shareContent = useShareContent();
  const [isOpen, setIsOpen] = useState(false);

  const menuActions = [...actions];
  if (shareMessage !== undefined && type !== 'comment' && !content.isHidden) {
    menuActions.unshift({
      label: t('common.share'),
      icon: 'share-outline',
      onPress: () => shareContent(type, content.id, shareMessage),
    });
  }

  if (menuActions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(`contents.types.${type}`)} onClose={() => setIsOpen(false)}>
          <ActionRows actions={menuActions} />
        </Sheet>
      )}
    </>
  );
}
