import { useState, type ComponentProps } from 'react';

import { useTranslation } from '@/lib/i18n/useTranslation';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import type { LabeledAction } from './LabeledAction';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

/** `onPress` is called after the menu has closed, so it may navigate or open another sheet. */
export type MenuAction = LabeledAction & { icon: IconName; isDestructive?: boolean };

type ActionMenuProps = {
  title: string;
  actions: readonly MenuAction[];
  variant?: ComponentProps<typeof IconButton>['variant'];
};

function ActionRows({ actions }: { actions: readonly MenuAction[] }) {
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

/** An overflow button with its sheet. Renders nothing if there is no action. */
export function ActionMenu({ title, actions, variant }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ActionRows actions={actions} />
        </Sheet>
      )}
    </>
  );
}
