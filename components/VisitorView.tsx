import { openSignInPrompt } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';

type VisitorViewProps = {
  icon?: IconName;
  title: string;
  /** Says what signing in gives on this screen. */
  message: string;
  onSignIn?: () => void;
};

export function VisitorView({ onSignIn = openSignInPrompt, ...viewProps }: VisitorViewProps) {
  const { t } = useTranslation();

  return <EmptyView action={{ label: t('common.signIn'), onPress: onSignIn }} {...viewProps} />;
}
