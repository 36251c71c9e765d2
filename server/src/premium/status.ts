// Premium comes from a subscription or an operator's grant, and lasts until the later of the two ends.
import type { AccountRow } from '../database/tables';

export function premiumOf({ paid_until, granted, granted_until }: AccountRow, now: Date) {
  if (granted && !granted_until) return { premium: true, premiumUntil: null };
  const end = Math.max(paid_until?.getTime() ?? 0, granted_until?.getTime() ?? 0);
  return { premium: end > now.getTime(), premiumUntil: end > 0 ? new Date(end).toISOString() : null };
}
