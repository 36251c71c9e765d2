// Home: the shore, and what today holds.
import { DayAfterCard } from '@/components/crisis/DayAfterCard';
import { useProfile } from '@/components/data/useProfile';
import { useToday } from '@/components/data/useToday';
import { TodayCard } from '@/components/diary/TodayCard';
import { PremiumBadge } from '@/components/premium/PremiumBadge';
import { QuizCard } from '@/components/quiz/QuizCard';
import { SuggestedSkill } from '@/components/skills/SuggestedSkill';
import { Screen } from '@/components/ui/Screen';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import { formatDay } from '@/services/wording';

import { MyShore } from './MyShore';
import { StreakLine } from './StreakLine';
import { SyncNotices } from './SyncNotices';

export function HomeScreen() {
  const { displayName } = useProfile();
  // Beside a large greeting, the badge would break the name in two.
  const isTextLarge = useIsTextLarge();
  return (
    <Screen
      kind="tab"
      title={`Hello, ${displayName}`}
      subtitle={formatDay(useToday(), 'long')}
      above={isTextLarge && <PremiumBadge />}
      action={!isTextLarge && <PremiumBadge />}
      closingLine="One small thing is enough for today."
    >
      <SyncNotices />
      <MyShore />
      <DayAfterCard />
      <TodayCard />
      <StreakLine />
      <SuggestedSkill />
      <QuizCard />
    </Screen>
  );
}
