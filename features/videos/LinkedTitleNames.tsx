import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';

import type { Video } from './queries';

export function LinkedTitleNames({ titles }: Pick<Video, 'titles'>) {
  if (titles.length === 0) return null;

  return (
    <Text variant="overline" numberOfLines={2} className="-mb-1 pt-1">
      {joinMetadata(titles.map(({ name }) => name))}
    </Text>
  );
}
