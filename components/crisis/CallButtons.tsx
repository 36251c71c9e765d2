// The crisis line and the emergency number. They need no account, network or router.
import { Column } from '@/components/ui/Layout';
import { unitedStates } from '@/content/crisisLines';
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
  const { crisisLine, lineName, emergencyNumber, mayBeForeign } = numbers;
  const isForeignToo = mayBeForeign && emergencyNumber === unitedStates.emergencyNumber;
  const emergency = (
    <CallButton
      name={isForeignToo ? 'United States emergency' : 'Emergency services'}
      number={emergencyNumber}
      accent="red"
      onCall={onCall}
    />
  );
  return (
    <Column>
      {emergencyFirst && emergency}
      <CallButton
        name={mayBeForeign ? 'United States crisis line' : lineName}
        number={crisisLine}
        accent="blue"
        onCall={onCall}
      />
      {!emergencyFirst && emergency}
    </Column>
  );
}
