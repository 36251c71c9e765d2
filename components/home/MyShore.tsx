// The shore, with cairns as tall as this person's mastery.
import { stonesFor } from '@middlewater/core/cairns';
import { moduleIds, type ModuleId } from '@middlewater/core/modules';

import { useSummary } from '@/components/data/useSummary';
import { modules } from '@/content/modules';
import { skillsIn } from '@/content/skills';
import { counted } from '@/services/wording';

import { Shore } from './Shore';

export function MyShore() {
  const practised = useSummary()?.skills;
  const stonesIn = (module: ModuleId) =>
    stonesFor(skillsIn(module).map(({ id }) => practised?.[id]?.practices ?? 0));
  const heights = moduleIds.map(
    (module) => `${modules[module].title}, ${counted(stonesIn(module), 'stone')}`,
  );
  return <Shore stonesIn={stonesIn} label={`A shore with four cairns: ${heights.join('; ')}.`} />;
}
