// Every way to reach a crisis service: the two calls, the text line, and a way out if they are another country's.
import { Column } from '@/components/ui/Layout';
import type { HelpNumbers } from '@/services/crisis/numbers';

import { CallButtonsFor } from './CallButtons';
import { ElsewhereNotice } from './ElsewhereNotice';
import { TextLine } from './TextLine';

interface Props {
  numbers: HelpNumbers;
  emergencyFirst?: boolean;
  onReach?: () => void;
}

export function Lifelines({ numbers, emergencyFirst, onReach }: Props) {
  return (
    <Column>
      <CallButtonsFor numbers={numbers} emergencyFirst={emergencyFirst} onCall={onReach} />
      {numbers.textLine && <TextLine line={numbers.textLine} onText={onReach} />}
      {numbers.mayBeForeign && <ElsewhereNotice onCall={onReach} />}
    </Column>
  );
}
