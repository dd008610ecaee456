import { useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { openNewArticle } from '@/features/article-editor/editorNavigation';
import { TemplatePickerSheet } from '@/features/custom-lists/TemplatePickerSheet';
import { useListLimitGuard } from '@/features/custom-lists/useListLimitGuard';
import { openReviewEditor } from '@/features/reviews/reviewNavigation';
import { TitlePicker } from '@/features/titles/TitlePicker';
import { openNewVideo } from '@/features/videos/actions';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function CreateMenu() {
  const { t } = useTranslation();
  const guardListLimit = useListLimitGuard();
  const [openPicker, setOpenPicker] = useState<'title' | 'template' | null>(null);
  const closePicker = () => setOpenPicker(null);

  const actions: MenuAction[] = [
    {
      icon: 'star-outline',
      label: t('home.create.review.label'),
      description: t('home.create.review.description'),
      onPress: () => setOpenPicker('title'),
    },
    {
      icon: 'newspaper-outline',
      label: t('home.create.article.label'),
      description: t('home.create.article.description'),
      onPress: openNewArticle,
    },
    {
      icon: 'videocam-outline',
      label: t('home.create.video.label'),
      description: t('home.create.video.description'),
      onPress: openNewVideo,
    },
    {
      icon: 'albums-outline',
      label: t('home.create.list.label'),
      description: t('home.create.list.description'),
      onPress: () => requireSignIn(() => guardListLimit(() => setOpenPicker('template'))),
    },
  ];

  return (
    <>
      <ActionMenu
        icon="add"
        label={t('home.create.heading')}
        title={t('home.create.heading')}
        actions={actions}
      />
      {openPicker === 'title' && (
        <TitlePicker
          heading={t('home.create.pickTitle')}
          onSelect={openReviewEditor}
          onClose={closePicker}
        />
      )}
      {openPicker === 'template' && <TemplatePickerSheet onClose={closePicker} />}
    </>
  );
}
