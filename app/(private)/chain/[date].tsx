import { day } from '@middlewater/core/fields';
import { useLocalSearchParams } from 'expo-router';

import { ChainScreen } from '@/components/chain/ChainScreen';
import { useToday } from '@/components/data/useToday';
import { NotFound } from '@/components/shell/NotFound';

export default function ChainRoute() {
  const date = day.safeParse(useLocalSearchParams().date).data;
  const today = useToday();
  return date && date <= today ? <ChainScreen key={date} date={date} /> : <NotFound />;
}
