// In the small hours, the day that someone means is often the one that has just ended.
import { nightEndsAt } from '@middlewater/core/chainOffer';
import { shiftDay, type Day } from '@middlewater/core/days';
import { router } from 'expo-router';

import { useRecord } from '@/components/data/useRecord';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useHour } from '@/components/home/useHour';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { redateDraft } from '@/services/diary/drafts';
import { formatDay } from '@/services/wording';

export function YesterdayOffer({ today }: { today: Day }) {
  const store = useRecordStore();
  const yesterday = shiftDay(today, -1);
  const isFilledIn = useRecord('diary', yesterday) !== undefined;
  if (useHour() >= nightEndsAt || isFilledIn) return null;

  function switchDay() {
    if (store) redateDraft(store, today, yesterday);
    router.replace(`/entry/${yesterday}`);
  }

  return (
    <Notice
      icon="moon-outline"
      message={`It's after midnight, and ${formatDay(yesterday, 'weekday')} has no card yet.`}
    >
      <Button label="Fill in yesterday instead" look="quiet" accent="blue" onPress={switchDay} />
    </Notice>
  );
}
