import { useLocalSearchParams } from 'expo-router';

import { NewListScreen } from '@/features/custom-lists/NewListScreen';

export default function NewListRoute() {
  const { template, titleId } = useLocalSearchParams<{ template?: string; titleId?: string }>();
  return <NewListScreen template={template} titleId={titleId} />;
}
