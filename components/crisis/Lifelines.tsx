// Every way to reach a crisis service: the two calls, the text line, and a way out if they are another country's.
import { Column } from '@/components/ui/Layout';
import type { HelpNumbers } from '@/services/crisis/numbers';

import { CallButtons } from './CallButtons';
import { ElsewhereNotice } from './ElsewhereNotice';
import { TextLine } from './TextLine';

interface Props {
  numbers: HelpNumbers;
  emergencyFirst?: boolean;
}

export function Lifelines({ numbers, emergencyFirst }: Props) {
  return (
    <Column>
      <CallButtons numbers={numbers} emergencyFirst={emergencyFirst} />
      {numbers.textLine && <TextLine line={numbers.textLine} />}
      {numbers.mayBeForeign && <ElsewhereNotice local={numbers.local} />}
    </Column>
  );
}
