import { useLocalSearchParams } from 'expo-router';

import { CaseScreen } from '@/features/moderation/CaseScreen';

export default function CaseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <CaseScreen caseId={id} />;
}
