// Stands under United States numbers on a phone that may be in another country.
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { helplineFinderUrl, type CountryLines } from '@/content/crisisLines';
import { helpNumbers } from '@/services/crisis/numbers';

import { CallButtons } from './CallButtons';
import { useReachOut } from './useReachOut';

export function ElsewhereNotice({ local }: { local: CountryLines | undefined }) {
  const { open, openDialer, problem } = useReachOut();
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="strong">Not in the United States?</Text>
        <Text variant="small" ink="muted">
          {local
            ? `Your phone's region is ${local.country}. These are its numbers.`
            : 'Those numbers may not work where you are. Dial your local emergency number, or look up a line.'}
        </Text>
      </Column>
      {local && <CallButtons numbers={helpNumbers({}, local.region)} />}
      <Inline wrap>
        {/* iOS has no link to an empty keypad. */}
        {Platform.OS !== 'ios' && (
          <Button label="Open the dialer" icon="keypad" look="soft" accent="blue" grow onPress={openDialer} />
        )}
        <Button
          label="Find a local line"
          icon="globe-outline"
          look="soft"
          accent="blue"
          role="link"
          grow
          onPress={() => open(helplineFinderUrl, `Open ${helplineFinderUrl} in a browser.`)}
        />
      </Inline>
      <Problem message={problem} />
    </Card>
  );
}
