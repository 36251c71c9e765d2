// What signing out would cost.
import type { PlanItem } from '@middlewater/core/safetyPlan';

import { draftsName, isUnderWay, type Drafts } from '@/services/practice/draft';
import type { LocalValues } from '@/services/records/localValues';
import { counted } from '@/services/wording';

const isPlanPart = (name: string) => name.startsWith('plan-drafts/');

/** A local value with "draft" in its name is one. Practices, chain analyses and plan parts keep several in one. */
export function countDrafts(local: LocalValues) {
  const names = local.names();
  const unfinished = [draftsName('practices'), draftsName('chains')].flatMap((name) =>
    Object.values(local.get<Drafts>(name) ?? {}),
  );
  const planItems = names
    .filter(isPlanPart)
    .flatMap((name) => local.get<{ typed: PlanItem }[]>(name) ?? [])
    .filter(({ typed }) => typed.name.trim() || typed.phone?.trim());
  const others = names.filter((name) => /draft|^diary-field\//.test(name) && !isPlanPart(name));
  return others.length + planItems.length + unfinished.filter(isUnderWay).length;
}

/** Null when nothing would be lost. */
export function describeLoss(unsynced: number, drafts: number) {
  const losses = [
    unsynced > 0 && counted(unsynced, 'change that has not synced', 'changes that have not synced'),
    drafts > 0 && counted(drafts, 'unsaved draft'),
  ].filter(Boolean);
  return losses.length > 0 ? `Signing out now would lose ${losses.join(' and ')}.` : null;
}
