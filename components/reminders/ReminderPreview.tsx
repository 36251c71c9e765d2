// The notification as an onlooker would see it.
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { reminderWords } from '@/content/reminder';

export function ReminderPreview() {
  return (
    <Column accessible style={[styles.frame, { backgroundColor: useColors().wash.blue }]}>
      <Text variant="small" centred>
        This is all it says, so it gives nothing away.
      </Text>
      <Card style={styles.notification}>
        <Inline gap="md">
          <IconTile name="water" accent="blue" />
          <Column fill gap="xxs">
            <Text variant="label">{reminderWords.title}</Text>
            <Text variant="small" ink="muted">
              {reminderWords.body}
            </Text>
          </Column>
        </Inline>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.xl, borderRadius: radius.card },
  notification: { padding: space.md },
});
