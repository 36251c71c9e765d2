// A question with its two answers beside it.
import type { ReactNode } from 'react';

import { Choice } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import type { Accent } from '@/constants/colors';

interface Props {
  label: string;
  value: boolean | undefined;
  accent: Accent;
  onChange: (value: boolean) => void;
  /** The question as it is shown. */
  children: ReactNode;
}

export function YesOrNo({ children, accent, ...choice }: Props) {
  return (
    <Inline wrap spread>
      {children}
      <Choice
        options={[
          { value: false, label: 'No', accent: 'muted' },
          { value: true, label: 'Yes', accent },
        ]}
        {...choice}
      />
    </Inline>
  );
}
