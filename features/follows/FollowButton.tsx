import { Button } from '@/components/Button';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useFollow } from './useFollow';

type FollowButtonProps = {
  user: Schemas['UserSummary'];
  /** The look before following. Use `outline` where following is not the main action. */
  variant?: 'primary' | 'outline';
};

function FollowToggle({ user, variant = 'primary' }: FollowButtonProps) {
  const { t } = useTranslation();
  const { isFollowing, isLoading, toggleFollow } = useFollow(user.id);
  const stateKey = isFollowing ? 'follows.following' : 'follows.follow';

  function handlePress() {
    playToggleHaptic();
    toggleFollow();
  }

  return (
    <Button
      size="small"
      variant={isFollowing || isLoading ? 'secondary' : variant}
      label={t(`${stateKey}.label`)}
      aria-label={t(`${stateKey}.description`, { name: user.displayName })}
      isLoading={isLoading}
      onPress={handlePress}
      className="min-w-24"
    />
  );
}

/** Renders nothing for the signed-in user. */
export function FollowButton(props: FollowButtonProps) {
  const isViewer = useCurrentUser()?.id === props.user.id;

  // The key keeps a recycled list cell from showing the previous user's pending tap.
  return isViewer ? null : <FollowToggle key={props.user.id} {...props} />;
}
