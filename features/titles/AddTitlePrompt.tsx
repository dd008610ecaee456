import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useTranslation } from '@/lib/i18n/useTranslation';

type AddTitlePromptProps = {
  /** Without results, the prompt is the search's empty state. */
  hasResults: boolean;
  onPress: () => void;
};

/** Ends a title search. Offline results are incomplete, so it offers nothing then. */
export function AddTitlePrompt({ hasResults, onPress }: AddTitlePromptProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  const action = isOnline ? { label: t('addTitle.prompt'), onPress: handlePress } : undefined;
  if (hasResults) {
    return action && <Button {...action} icon="add" variant="outline" className="mt-gap" />;
  }
  return (
    <EmptyView
      icon="search-outline"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={action}
    />
  );
}
