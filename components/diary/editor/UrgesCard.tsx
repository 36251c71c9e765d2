// The card's urges: how strong each was, whether it was acted on, and a quiet line of help under a strong one.
import { hasStrongUrge } from '@middlewater/core/crisis';
import { isFelt, withAnswer, withNoUrges } from '@middlewater/core/diaryAnswers';
import { urgeKeys } from '@middlewater/core/diaryCard';
import type { Measure, Ratings } from '@middlewater/core/diaryMeasures';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

import { groupTitles } from '../measureLook';
import { CardPart } from './CardPart';
import { MeasureInput } from './MeasureInput';
import type { ChangeCard } from './useCard';
import { YesOrNo } from './YesOrNo';

interface Props {
  measures: readonly Measure[];
  card: Ratings;
  onChange: ChangeCard;
}

export function UrgesCard({ measures, card, onChange }: Props) {
  const urges = measures.filter(({ group }) => group === 'urge');
  const unfelt = urges.filter((urge) => !isFelt(urge, card));
  const areNone = unfelt.length > 0 && unfelt.every((urge) => urge.valueIn(card) === 0);
  const firstStrong = urgeKeys.find((key) => hasStrongUrge({ [key]: card.urges[key] }));
  return (
    <CardPart title={groupTitles.urge} hint="Noticing an urge is a skill in itself.">
      <Toggle
        role="checkbox"
        label={unfelt.length === urges.length ? 'No urges today' : 'No other urges'}
        on={areNone}
        onChange={(ticked) => onChange((latest) => withNoUrges(latest, urges, ticked))}
      />
      {urges.map((urge) => (
        <Urge
          key={urge.id}
          urge={urge}
          value={urge.valueIn(card)}
          acted={urge.actedIn(card)}

          offersHelp={urge.id === firstStrong}
          onChange={onChange}
        />
      ))}
    </CardPart>
  );
}

interface UrgeProps {
  urge: Measure;
  value: number | undefined;
  acted: boolean | undefined;
  offersHelp: boolean;
  onChange: ChangeCard;
}

function Urge({ urge, value, acted, offersHelp, onChange }: UrgeProps) {
  return (
    <Column gap="sm">
      <View>
        <Divider />
        <MeasureInput measure={urge} value={value} onChange={onChange} />
      </View>
      <YesOrNo
        label={`Acted on: ${urge.label}`}

        value={acted}
        onChange={(yes) => onChange((card) => withAnswer(card, urge, { acted: yes }))}
      >
        <Text variant="small" ink="muted">
          Acted on it?
        </Text>
      </YesOrNo>
      {offersHelp && <HelpLine />}
    </Column>
  );
}

const helpWords = "That sounds hard. You don't have to finish this card to get help.";

function HelpLine() {
  return (
    <Notice role="status" icon="help-buoy-outline" message={helpWords}>
      <Button label="Get help now" accent="blue" onPress={() => router.push('/crisis')} />
    </Notice>
  );
}
