import { View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { openCredits, openPerson } from '@/features/people/personNavigation';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { FactRow } from './FactRow';

export function CrewSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const { getCrewRoleLabel } = useCatalogLabels();
  const roles = [...new Set(title.crew.map((credit) => credit.role))];

  if (roles.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={t('titles.crew')}
        action={{ label: t('common.seeAll'), onPress: () => openCredits(title.id) }}
      />
      {roles.map((role) => (
        <FactRow
          key={role}
          label={getCrewRoleLabel(role)}
          values={title.crew
            .filter((credit) => credit.role === role)
            .map((credit) => ({ label: credit.personName, onPress: () => openPerson(credit) }))}
        />
      ))}
    </View>
  );
}
