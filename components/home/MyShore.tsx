// The shore, with cairns that have grown with this person's mastery.
import { moduleIds, type ModuleId } from '@middlewater/core/modules';
import { useShallow } from 'zustand/react/shallow';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useWatched } from '@/components/data/useWatched';
import { modules } from '@/content/modules';
import { cairnsIn } from '@/services/practice/cairns';
import { counted } from '@/services/wording';

import { Shore } from './Shore';

export function MyShore() {
  const store = useRecordStore();
  // Every save changes the summary, and few change a cairn.
  const readCairns = useShallow((_: void) => cairnsIn(store));
  const cairns = useWatched(store?.state, readCairns);
  const stonesIn = (module: ModuleId) => cairns[module];
  const heights = moduleIds.map(
    (module) => `${modules[module].title}, ${counted(stonesIn(module), 'stone')}`,
  );
  return <Shore stonesIn={stonesIn} label={`A shore with four cairns: ${heights.join('; ')}.`} />;
}
