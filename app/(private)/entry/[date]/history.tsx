import { day } from '@middlewater/core/fields';
import { useLocalSearchParams } from 'expo-router';

import { HistoryScreen } from '@/components/diary/history/HistoryScreen';
import { NotFound } from '@/components/shell/NotFound';

export default function HistoryRoute() {
  const date = day.safeParse(useLocalSearchParams().date).data;
  return date ? <HistoryScreen key={date} date={date} /> : <NotFound />;
}
