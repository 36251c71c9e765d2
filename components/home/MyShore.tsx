// The shore, with cairns as tall as this person's mastery has ever been.
import { cairnsOf } from '@middlewater/core/cairns';
import { moduleIds, type ModuleId } from '@middlewater/core/modules';

import { useProfile } from '@/components/data/useProfile';
import { useSummary } from '@/components/data/useSummary';
import { modules } from '@/content/modules';
import { skills } from '@/content/skills';
import { counted } from '@/services/wording';

import { Shore } from './Shore';

export function MyShore() {
  const cairns = cairnsOf(useSummary(), skills, useProfile().cairns);
  const stonesIn = (module: ModuleId) => cairns[module];
  const heights = moduleIds.map(
    (module) => `${modules[module].title}, ${counted(stonesIn(module), 'stone')}`,
  );
  return <Shore stonesIn={stonesIn} label={`A shore with four cairns: ${heights.join('; ')}.`} />;
}
