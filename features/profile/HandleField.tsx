import { ActivityIndicator } from 'react-native';

import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import type { TextFieldProps } from '@/components/TextField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import type { HandleStatus } from './useHandleStatus';

type HandleFieldProps = TextFieldProps & {
  value: string;
  status: HandleStatus;
  /** While false, an invalid value shows the rule as a hint instead of an error. */
  isTouched: boolean;
};

function StatusIndicator({ status }: { status: HandleStatus }) {
  if (status === 'checking') {
    return <ActivityIndicator aria-hidden color={COLORS['foreground-subtle']} />;
  }
  return status === 'available' && <Icon name="checkmark-circle" color="success" />;
}

export function HandleField({ status, isTouched, ...inputProps }: HandleFieldProps) {
  const { t } = useTranslation();
  const rule = t('profile.handle.rule', LIMITS.handle);

  function getError(): string | null {
    if (status === 'taken') {
      return t('profile.errors.handle_taken');
    }
    return status === 'invalid' && isTouched ? rule : null;
  }

  return (
    <FormField
      label={t('profile.handle.label')}
      prefix="@"
      hint={status === 'available' ? t('profile.handle.available') : rule}
      error={getError()}
      accessory={<StatusIndicator status={status} />}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
