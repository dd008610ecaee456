import { LegalScreen } from '@/features/legal/LegalScreen';

export default function PrivacyNoticeRoute() {
  return <LegalScreen documentName="privacy" />;
}
