import { useLocalSearchParams } from 'expo-router';

import { ReportSheet } from '@/features/reports/ReportSheet';
import type { ReportTarget } from '@/features/reports/useReportActions';

export default function ReportSheetRoute() {
  const { targetType, targetId } = useLocalSearchParams<ReportTarget>();

  return <ReportSheet target={{ targetType, targetId }} />;
}
