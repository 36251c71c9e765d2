// The crisis line and the emergency number. They need no account, network or router.
import { Column } from '@/components/ui/Layout';
import type { HelpNumbers } from '@/services/crisis/numbers';

import { CallButton } from './CallButton';

export function CallButtons({ numbers, emergencyFirst }: { numbers: HelpNumbers; emergencyFirst?: boolean }) {
  const { crisisLine, lineName, emergencyNumber, emergencyName } = numbers;
  const emergency = <CallButton name={emergencyName} number={emergencyNumber} accent="red" />;
  return (
    <Column>
      {emergencyFirst && emergency}
      <CallButton name={lineName} number={crisisLine} accent="blue" />
      {!emergencyFirst && emergency}
    </Column>
  );
}
