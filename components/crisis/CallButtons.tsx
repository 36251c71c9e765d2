// The crisis line and the emergency number. They need no account, network or router.
import { Column } from '@/components/ui/Layout';
import type { HelpNumbers } from '@/services/crisis/numbers';

import { CallButton } from './CallButton';
import { useHelpNumbers } from './useHelpNumbers';

interface Props {
  emergencyFirst?: boolean;
  onCall?: () => void;
}

export function CallButtons(props: Props) {
  return <CallButtonsFor numbers={useHelpNumbers()} {...props} />;
}

export function CallButtonsFor({ numbers, emergencyFirst, onCall }: Props & { numbers: HelpNumbers }) {
  const { crisisLine, lineName, emergencyNumber, emergencyName } = numbers;
  const emergency = <CallButton name={emergencyName} number={emergencyNumber} accent="red" onCall={onCall} />;
  return (
    <Column>
      {emergencyFirst && emergency}
      <CallButton name={lineName} number={crisisLine} accent="blue" onCall={onCall} />
      {!emergencyFirst && emergency}
    </Column>
  );
}
