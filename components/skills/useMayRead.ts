// Whether a skill's page opens. A locked skill's does if it holds the person's own work, as after premium lapses.
import { wallTimeOn } from '@middlewater/core/days';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { draftsName, underWayIn, type Drafts } from '@/services/practice/draft';
import type { Skill } from '@/types/skill';

import { useMayPractise } from './useMayPractise';

/** It looks only when asked, so that typing in a practice does not redraw the lists beneath. */
export function useMayRead() {
  const mayPractise = useMayPractise();
  const store = useRecordStore();
  const { clock } = useServices();
  return (skill: Skill) => {
    const totals = store?.summary()?.skills;
    const underWay = underWayIn(store?.local.get<Drafts>(draftsName('practices')), wallTimeOn(clock).day);
    // Without the totals nobody can tell yet, and the page waits for them.
    return mayPractise(skill) || !totals || skill.id in totals || underWay.has(skill.id);
  };
}
