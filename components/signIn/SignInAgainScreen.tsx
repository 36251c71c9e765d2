// Renews an expired session without touching what is on the phone.
import { useLeave } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';

import { FreshCode } from './FreshCode';

export function SignInAgainScreen() {
  const leave = useLeave();
  return (
    <Screen
      title="Sign in again"
      subtitle="Everything you have saved is still on this phone, and will sync afterwards."
    >
      <FreshCode submitLabel="Sign in" onVerified={() => leave()} />
    </Screen>
  );
}
