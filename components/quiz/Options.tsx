// A question's options. One tap answers.
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';

export function Options({ options, onChoose }: { options: string[]; onChoose: (option: number) => void }) {
  return (
    <Column gap="sm" role="group" aria-label="Answers">
      {options.map((option, place) => (
        <Card key={option} onPress={() => onChoose(place)} style={styles.option}>
          <Icon name="ellipse-outline" size={20} />
          <Text fill>{option}</Text>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
});
