// Everything personal lives under this layout, so that no link can reach it without an open account.
import { SubscriberProvider } from '@/components/premium/SubscriberProvider';
import { MilestoneWatcher } from '@/components/progress/MilestoneWatcher';
import { AccountGate } from '@/components/shell/AccountGate';
import { ScreenStack } from '@/components/shell/ScreenStack';

export default function PrivateLayout() {
  return (
    <AccountGate>
      <SubscriberProvider>
        <ScreenStack />
      </SubscriberProvider>
      <MilestoneWatcher />
    </AccountGate>
  );
}
