// One plan to choose, with its price and period.
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import type { Plan } from '@/types/billing';

export const priceOf = ({ price, period }: Plan) => `${price} a ${period}`;

export function PlanOption({ plan, chosen, onPress }: { plan: Plan; chosen: boolean; onPress: () => void }) {
  const colors = useColors();
  const look = chosen
    ? { borderColor: colors.violet, backgroundColor: colors.wash.violet }
    : { borderColor: colors.inset };
  return (
    <Press role="radio" aria-checked={chosen} onPress={onPress} style={[styles.option, look]}>
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} ink={chosen ? 'violet' : 'muted'} />
      <Inline fill wrap spread gap="xs">
        <Text variant="strong">{plan.period === 'year' ? 'Yearly' : 'Monthly'}</Text>
        <Text>{priceOf(plan)}</Text>
      </Inline>
    </Press>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
