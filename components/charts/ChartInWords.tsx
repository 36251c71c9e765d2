// A chart's text equivalent: its average, and a list of everything that it draws.
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { describeDays, listOf, type Series } from './series';

export function ChartInWords({ series }: { series: Series }) {
  const [listed, setListed] = useState(false);
  return (
    <Column centred gap="xxs">
      <Text variant="small" centred>
        {describeDays(series)}.
      </Text>
      <Button look="quiet" label="Show as a list" onPress={() => setListed(true)} />
      <Sheet open={listed} title={series.label} onClose={() => setListed(false)}>
        <Rows series={series} />
        <Button look="soft" label="Back to the chart" onPress={() => setListed(false)} />
      </Sheet>
    </Column>
  );
}

function Rows({ series }: { series: Series }) {
  return (
    <RowGroup>
      {listOf(series).map(({ when, what }) => (
        <Row key={when} title={when} subtitle={what} />
      ))}
    </RowGroup>
  );
}
