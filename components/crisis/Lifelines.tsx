// Every way to reach a crisis service: the two calls, the text line, and a way out if they are another country's.
import { Column } from '@/components/ui/Layout';

import { CallButtonsFor } from './CallButtons';
import { ElsewhereNotice } from './ElsewhereNotice';
import { TextLine } from './TextLine';
import { useHelpNumbers } from './useHelpNumbers';

export function Lifelines({ emergencyFirst, onReach }: { emergencyFirst?: boolean; onReach?: () => void }) {
  const numbers = useHelpNumbers();
  return (
    <Column>
      <CallButtonsFor numbers={numbers} emergencyFirst={emergencyFirst} onCall={onReach} />
      {numbers.textLine && <TextLine line={numbers.textLine} onText={onReach} />}
      {numbers.mayBeForeign && <ElsewhereNotice onCall={onReach} />}
    </Column>
  );
}
