import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { Touchable } from '@/components/Touchable';
import { UserRow } from '@/components/UserRow';
import { CommunityRow } from '@/features/communities/CommunityRow';
import { ProfileRow } from '@/features/follows/ProfileRow';
import { openPerson } from '@/features/people/personNavigation';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import type { ResultsByType, ResultType } from './queries';

const LIST_POSTER_WIDTH = 40;
const LIST_POSTER_STYLE = { width: LIST_POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO };
/** In drawing order: the first title comes last, so that it is on top. */
const LIST_POSTER_INDEXES = [2, 1, 0];

function PersonRow({ person }: { person: Schemas['PersonSummary'] }) {
  const { getCrewRoleLabel } = useCatalogLabels();
  const [mainRole] = person.roles;

  return (
    <UserRow
      user={{ displayName: person.name }}
      subtitle={joinMetadata([mainRole && getCrewRoleLabel(mainRole), person.knownFor.name])}
      onPress={() => openPerson({ personId: person.id })}
    />
  );
}

function ListRow({ list }: { list: Schemas['List'] }) {
  const { t } = useTranslation();
  const titles = LIST_POSTER_INDEXES.map((index) => list.previewTitles[index]);

  return (
    <Touchable
      className="flex-row items-center gap-gap py-2"
      onPress={() => router.push(`/lists/${list.id}`)}
    >
      <View aria-hidden className="flex-row-reverse pl-6">
        {titles.map((title, index) => (
          <View
            key={index}
            className="-ml-6 rounded-poster-small bg-surface-raised"
            style={LIST_POSTER_STYLE}
          >
            {title && <PosterImage title={title} width={LIST_POSTER_WIDTH} />}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {list.name}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {joinMetadata([
            t('lists.titleCount', { count: list.itemCount }),
            list.author.displayName,
          ])}
        </Text>
      </View>
    </Touchable>
  );
}

const ROW_RENDERERS: { [Type in ResultType]: (result: ResultsByType[Type]) => ReactElement } = {
  titles: (title) => (
    <TitleRow title={title} trailing={<AverageRating average={title.avgRating} />} />
  ),
  people: (person) => <PersonRow person={person} />,
  users: (user) => <ProfileRow user={user} />,
  lists: (list) => <ListRow list={list} />,
  communities: (community) => <CommunityRow community={community} />,
};

type ResultRowProps<Type extends ResultType> = { type: Type; result: ResultsByType[Type] };

export function ResultRow<Type extends ResultType>({ type, result }: ResultRowProps<Type>) {
  return ROW_RENDERERS[type](result);
}
