// When Home asks how things are: on the day after a hard one, until the question has been answered or closed.
import { isCalmMoment } from './chainOffer';
import type { Day } from './days';
import type { CrisisEvent } from './records/activity';

/** Opening Crisis by hand and leaving again may have been only a look around. */
const wasHard = ({ trigger, choice }: Pick<CrisisEvent, 'trigger' | 'choice'>) =>
  trigger === 'diary' || (choice !== 'dismissed' && choice !== 'okay');

/** At midnight a hard evening may be only minutes old, so the question waits for the night to end. */
export const shouldAskAfter = (
  yesterday: Day,
  itsEvents: readonly CrisisEvent[],
  askedAfter: Day | undefined,
  { now, hour }: { now: Date; hour: number },
) => askedAfter !== yesterday && itsEvents.some(wasHard) && isCalmMoment(now, hour, itsEvents);
