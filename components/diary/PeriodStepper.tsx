// Steps back and forward through weeks, months or years.
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';

interface Props {
  period: 'week' | 'month' | 'year';
  isLatest: boolean;
  onStep: (by: 1 | -1) => void;
  children: ReactNode;
}

export function PeriodStepper({ period, isLatest, onStep, children }: Props) {
  return (
    <Inline gap="xxs">
      <IconButton icon="chevron-back" label={`Previous ${period}`} onPress={() => onStep(-1)} />
      <Column fill centred gap="xxs" aria-live="polite">
        {children}
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${period}`}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}
