// The diary card for one day. It keeps the date that it was opened for.
import { shiftDay, type Day } from '@middlewater/core/days';
import { limits } from '@middlewater/core/limits';
import { useState } from 'react';

import { useToday } from '@/components/data/useToday';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { formatDay } from '@/services/wording';

import { ChainOffers } from '../ChainOffers';
import { DeleteEntry } from '../DeleteEntry';
import { useMeasures } from '../useMeasures';
import { CardPart } from './CardPart';
import { DiscardDraft } from './DiscardDraft';
import { DraftNotice } from './DraftNotice';
import { HistoryLink, StillDownloading, SyncTrouble } from './EntryNotices';
import { MeasuresCard } from './MeasuresCard';
import { SaveButton } from './SaveButton';
import { SkillsCard } from './SkillsCard';
import { UrgesCard } from './UrgesCard';
import { useCard } from './useCard';
import { YesterdayOffer } from './YesterdayOffer';

function nameOf(date: Day, today: Day) {
  if (date === today) return 'Today';
  return date === shiftDay(today, -1) ? 'Yesterday' : formatDay(date, 'weekday');
}

export function Editor({ date }: { date: Day }) {
  const today = useToday();
  return (
    <Screen
      title={`${nameOf(date, today)}'s card`}
      subtitle={formatDay(date, 'full')}
      footer={<SaveButton date={date} />}
    >
      {date === today && <YesterdayOffer today={today} />}
      {date < today && <ChainOffers from={date} to={date} />}
      <CardForm date={date} />
    </Screen>
  );
}

function CardForm({ date }: { date: Day }) {
  const { saved, draft, isOvertaken, card, change } = useCard(date);
  const measures = useMeasures(saved ? [saved.data, card] : [card]);
  // A notice that came with the first answer would move the sliders under the person's thumb.
  const [isResumed, setResumed] = useState(draft !== undefined);
  if (isResumed && !draft) setResumed(false);
  const hasNotice = isResumed || isOvertaken;

  return (
    <>
      {saved ? <SyncTrouble entry={saved} /> : <StillDownloading />}
      {hasNotice && <DraftNotice date={date} isOvertaken={isOvertaken} />}

      <MeasuresCard group="emotion" measures={measures} card={card} onChange={change} />
      <BelowTheFold>
        <UrgesCard measures={measures} card={card} onChange={change} />
        <MeasuresCard group="other" measures={measures} card={card} typed={draft?.typed} onChange={change} />
        <SkillsCard date={date} skillIds={card.skillIds} onChange={change} />
        <CardPart title="Anything else?">
          <TextField
            label="Note"
            placeholder="What you'd like to remember"
            multiline
            limit={limits.diaryNote}
            value={card.note}
            onChangeText={(note) => change((latest) => ({ ...latest, note }))}
          />
        </CardPart>
        <Column gap="xs">
          <HistoryLink date={date} />
          {draft && !hasNotice && <DiscardDraft date={date} />}
          {saved && <DeleteEntry date={date} what="entry" />}
        </Column>
      </BelowTheFold>
    </>
  );
}
