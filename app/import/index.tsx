import { ImportSignInGuard } from '@/features/imports/ImportSignInGuard';
import { ImportStartScreen } from '@/features/imports/ImportStartScreen';

export default function ImportStartRoute() {
  return (
    <ImportSignInGuard>
      <ImportStartScreen />
    </ImportSignInGuard>
  );
}
