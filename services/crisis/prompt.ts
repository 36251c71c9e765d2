// The check-in's words follow its cause, and whether the entry is for today.
import type { CrisisCause } from '@middlewater/core/crisis';
import type { Day } from '@middlewater/core/days';

import { causePrompts, earlierDayTitle, openingPrompt } from '@/content/checkIn';

export function promptFor(checkIn: { cause: CrisisCause; date: Day } | null, today: Day) {
  if (!checkIn) return { ...openingPrompt, isMedical: false };
  const { title, subtitle, earlier, isMedical = false } = causePrompts[checkIn.cause];
  if (checkIn.date >= today) return { title, subtitle, isMedical };
  // Yesterday may be minutes ago, and some harm shows only after days, so the medical question stays first.
  return { title: isMedical ? title : earlierDayTitle, subtitle: earlier, isMedical };
}
