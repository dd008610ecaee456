import type { ComponentProps } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { joinMetadata } from '@/components/joinMetadata';
import { useBlockActions } from '@/features/blocking/useBlockActions';
import { useReportActions } from '@/features/reports/useReportActions';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useShareContent } from './useShareContent';

type ContentMenuProps = {
  content: { id: string; author: Schemas['UserSummary'] | null; isHidden: boolean };
  type: Schemas['ContentType'];
  /** The text that accompanies the link. Omit it for content that cannot be shared. */
  shareMessage?: string;
  actions?: readonly MenuAction[];
  variant?: ComponentProps<typeof ActionMenu>['variant'];
};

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
  const reportActions = useReportActions(
    { targetType: type, targetId: content.id },
    content.author?.id,
  );
  const blockActions = useBlockActions(content.author);

  const menuActions = [...actions, ...reportActions, ...blockActions];
  if (shareMessage !== undefined && type !== 'comment' && !content.isHidden) {
    menuActions.unshift({
      label: t('common.share'),
      icon: 'share-outline',
      onPress: () => shareContent(type, content.id, shareMessage),
    });
  }

  const title = joinMetadata([t(`contents.types.${type}`), content.author?.displayName]);
  return <ActionMenu title={title} actions={menuActions} variant={variant} />;
}
