// At the diary's limit, help and the crisis rule must still be within reach, above anything for sale.
import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

export function HelpBeforeOffer() {
  return (
    <RowGroup>
      <Row
        icon="help-buoy-outline"
        accent="blue"
        title="Get help now"
        subtitle="Crisis lines and skills. Always free."
        onPress={() => router.push('/crisis')}
      />
      <Row
        icon="pulse-outline"
        accent="blue"
        title="Check my urges"
        subtitle="Free, and not saved to your diary."
        onPress={() => router.push('/urge-check')}
      />
    </RowGroup>
  );
}
