import { LegalScreen } from '@/features/legal/LegalScreen';

export default function GuidelinesRoute() {
  return <LegalScreen documentName="guidelines" />;
}
