// The questions asked around a practice.
import { RatingSlider } from '@/components/ui/RatingSlider';
import type { Accent } from '@/constants/colors';

import type { DraftProps } from './useDraft';

type Props = DraftProps & { accent: Accent };

const helpWords = ['Not at all', 'Barely', 'A little', 'Somewhat', 'A lot', 'Hugely'];

export function Helpfulness({ draft, onChange, accent }: Props) {
  return (
    <RatingSlider
      label="How much did it help?"
      words={helpWords}
      accent={accent}
      value={draft.helpfulness}
      onChange={(helpfulness) => onChange({ helpfulness })}
    />
  );
}

export function Intensity({
  field,
  draft,
  onChange,
  accent,
}: Props & { field: 'intensityBefore' | 'intensityAfter' }) {
  return (
    <RatingSlider
      label="Intensity now"
      accent={accent}
      value={draft[field]}
      onChange={(level) => onChange({ [field]: level })}
      onClear={() => onChange({ [field]: undefined })}
    />
  );
}
