// Says that the card on show is a draft, when it was left earlier or the entry has changed beneath it.
import type { Day } from '@middlewater/core/days';

import { Notice } from '@/components/ui/Notice';

import { DiscardDraft } from './DiscardDraft';

const resumed = {
  icon: 'pencil',
  accent: 'muted',
  message: "This is your draft, as you left it. It isn't saved yet.",
} as const;
const overtaken = {
  icon: 'git-compare-outline',
  accent: 'clay',
  message:
    "This day's saved card has changed since you began this draft. You can save to keep both, or discard your draft to see the other.",
} as const;

export function DraftNotice({ date, isOvertaken }: { date: Day; isOvertaken: boolean }) {
  return (
    <Notice {...(isOvertaken ? overtaken : resumed)}>
      <DiscardDraft date={date} />
    </Notice>
  );
}
