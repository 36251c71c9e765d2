// Steps back and forward through weeks, months or years.
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface Props {
  period: 'week' | 'month' | 'year';
  /** What a screen reader says of the period after a step. */
  reading: string;
  isLatest: boolean;
  onStep: (by: 1 | -1) => void;
  children: ReactNode;
}

export function PeriodStepper({ period, reading, isLatest, onStep, children }: Props) {
  const [hasStepped, setStepped] = useState(false);
  useAnnouncement(hasStepped ? reading : null);

  function step(by: 1 | -1) {
    setStepped(true);
    onStep(by);
  }

  return (
    <Inline gap="xxs">
      <IconButton icon="chevron-back" label={`Previous ${period}`} onPress={() => step(-1)} />
      <Column fill centred gap="xxs">
        {children}
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${period}`}
        disabled={isLatest}
        onPress={() => step(1)}
      />
    </Inline>
  );
}
