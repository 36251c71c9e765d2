import { day } from '@middlewater/core/fields';
import { useLocalSearchParams } from 'expo-router';

import { EntryScreen } from '@/components/diary/editor/EntryScreen';
import { NotFound } from '@/components/shell/NotFound';

export default function EntryRoute() {
  const date = day.safeParse(useLocalSearchParams().date).data;
  return date ? <EntryScreen key={date} date={date} /> : <NotFound />;
}
