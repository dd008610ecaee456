import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { TitleCaption } from '@/features/titles/TitleCaption';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { PersonHeader, PersonHeaderSkeleton } from './PersonHeader';
import { getPersonQueryOptions } from './queries';

const BACKDROP_HEIGHT = 150;

function Filmography({ person }: { person: Schemas['Person'] }) {
  const { t } = useTranslation();
  const { getCrewRoleLabel } = useCatalogLabels();
  const [selectedRole, setSelectedRole] = useState<Schemas['CreditRole'] | null>(null);
  const entries = person.filmography.filter(
    ({ roles }) => selectedRole === null || roles.includes(selectedRole),
  );

  const roleChips = [null, ...person.roles].map((role) => (
    <FilterChip
      key={role ?? 'all'}
      label={role ? getCrewRoleLabel(role) : t('people.allRoles')}
      isSelected={role === selectedRole}
      onPress={() => setSelectedRole(role)}
    />
  ));

  return (
    <PosterGrid
      items={entries}
      getTitle={(entry) => entry.title}
      renderCaption={(entry) => <TitleCaption title={entry.title} detail={entry.character} />}
      ListHeaderComponent={
        <View className="pb-2">
          <PersonHeader person={person} />
          <SectionTitle
            title={t('people.filmography')}
            subtitle={t('lists.titleCount', { count: entries.length })}
          />
          {person.roles.length > 1 && <ChipRow>{roleChips}</ChipRow>}
        </View>
      }
    />
  );
}

export function PersonScreen({ personId }: { personId: string }) {
  const personQuery = useQuery(getPersonQueryOptions(personId));

  return (
    <ScreenLayout
      header={
        <>
          {personQuery.data && (
            <ArtworkBackdrop
              path={personQuery.data.backgroundUrl}
              placeholderColor={personQuery.data.knownFor.dominantColor}
              height={BACKDROP_HEIGHT}
            />
          )}
          <ScreenHeader isOverArtwork />
        </>
      }
    >
      <QueryView
        query={personQuery}
        skeleton={
          <>
            <PersonHeaderSkeleton />
            <PosterGridSkeleton />
          </>
        }
      >
        {(person) => <Filmography person={person} />}
      </QueryView>
    </ScreenLayout>
  );
}
