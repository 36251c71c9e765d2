// What Middlewater is for, and what it is not.
import { Shore } from '@/components/home/Shore';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { disclaimer } from '@/content/disclaimer';

const stones = { mindfulness: 5, distress: 7, emotion: 4, interpersonal: 6 };

export function Introduction({ onSignIn }: { onSignIn: () => void }) {
  return (
    <Screen
      kind="root"
      title="Middlewater"
      subtitle="A quiet place to practise the skills of dialectical behaviour therapy (DBT)."
      above={<Shore stonesIn={(module) => stones[module]} label="A quiet shore with four stacks of stones" />}
      footer={<Button label="Sign in with email" onPress={onSignIn} />}
    >
      <RowGroup>
        <Row
          icon="compass-outline"
          title="Skills, one step at a time"
          subtitle="For hard moments and ordinary ones."
        />
        <Row
          icon="book-outline"
          accent="clay"
          title="A private diary card"
          subtitle="Encrypted, and it works offline."
        />
        <Row
          icon="help-buoy-outline"
          accent="blue"
          title="Help in one tap"
          subtitle="Always free, even signed out."
        />
      </RowGroup>
      <Text variant="small" ink="muted">
        {disclaimer}
      </Text>
    </Screen>
  );
}
