import { useState, type ComponentProps } from 'react';

import { useTranslation } from '@/lib/i18n/useTranslation';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import type { LabeledAction } from './LabeledAction';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

/** `onPress` is called after the menu has closed, so it may navigate or open another sheet. */
export type MenuAction = LabeledAction & {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
};

type ActionMenuProps = {
  title: string;
  actions: readonly MenuAction[];
  /** The button's icon and screen-reader label. They default to those of an overflow button. */
  icon?: IconName;
  label?: string;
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

/** A button with its sheet. Renders nothing if there is no action. */
export function ActionMenu({
  title,
  actions,
  icon = 'ellipsis-horizontal',
  label,
  variant,
}: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon={icon}
        label={label ?? t('common.moreOptions')}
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
