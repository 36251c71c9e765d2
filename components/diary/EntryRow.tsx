// One day in the diary's list: its strongest emotions, the start of its note, and its sync state.
import type { Day } from '@middlewater/core/days';
import { emotionKeys } from '@middlewater/core/diaryCard';
import { standardLabels } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import type { Held } from '@/services/records/types';
import { counted, formatDay } from '@/services/wording';

import { SyncBadge } from './SyncBadge';

// More than fits a line, and little enough for a screen reader to say.
const noteStart = (note: string) => [...note.trim().replace(/\s+/g, ' ')].slice(0, 100).join('');

function gistOf({ emotions, skillIds }: DiaryEntry) {
  const strongest = emotionKeys
    .filter((key) => emotions[key])
    .sort((one, other) => (emotions[other] ?? 0) - (emotions[one] ?? 0))
    .slice(0, 2)
    .map((key) => `${standardLabels[key]} ${emotions[key]}`);
  const skills = skillIds.length > 0 ? [counted(skillIds.length, 'skill')] : [];
  return [...strongest, ...skills].map((part) => part.replace(' ', '\u00a0')).join(' · ');
}

interface Props {
  day: Day;
  entry: Held<'diary'> | undefined;
  hasDraft: boolean;
  onOpen: (day: Day) => void;
}

export function EntryRow({ day, entry, hasDraft, onOpen }: Props) {
  const gist = entry && gistOf(entry.data);
  const note = entry && noteStart(entry.data.note);
  return (
    <Press onPress={() => onOpen(day)} style={styles.row}>
      <Inline wrap gap="xs">
        <Text variant="strong" style={styles.date}>
          {formatDay(day, 'medium')}
        </Text>
        {hasDraft && <SyncBadge state="draft" />}
        {entry && <SyncBadge state={entry.syncState} />}
      </Inline>
      {!!gist && <Text variant="small">{gist}</Text>}
      {!!note && (
        <Text variant="small" ink="muted" numberOfLines={1}>
          {note}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs, paddingVertical: space.md, paddingHorizontal: space.lg },
  date: { flexGrow: 1 },
});
