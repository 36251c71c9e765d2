// One part of the finished plan, in type that is easy to read when upset.
import { holdsContacts, planParts, type PlanItem, type PlanPart } from '@middlewater/core/safetyPlan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactLine } from '@/components/crisis/ContactLine';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { planWords } from '@/content/safetyPlan';

export function PartCard({
  part,
  items,
  children,
}: {
  part: PlanPart;
  items: PlanItem[];
  children?: ReactNode;
}) {
  const { title } = planWords[part];
  return (
    <Card style={styles.card}>
      <Inline gap="md">
        <View style={[styles.marker, { backgroundColor: useColors().wash.blue }]}>
          {part === 'reasons' ? (
            <Icon name="heart" ink="blue" size={16} />
          ) : (
            <Text variant="strong" ink="blue" maxFontSizeMultiplier={1.4}>
              {planParts.indexOf(part) + 1}
            </Text>
          )}
        </View>
        <Text role="heading" aria-level={2} variant="strong" ink="blue" maxFontSizeMultiplier={1.5} fill>
          {title}
        </Text>
        <IconButton
          icon={items.length > 0 ? 'create-outline' : 'add'}
          label={`Edit: ${title}`}
          style={styles.edit}
          onPress={() => router.push({ pathname: '/safety-plan', params: { part } })}
        />
      </Inline>
      {items.length === 0 && !children && (
        <Text ink="muted">You can add to this whenever you are ready.</Text>
      )}
      {items.length > 0 && (
        <Column gap={holdsContacts(part) ? 'lg' : 'sm'}>
          {items.map(({ name, phone }, index) =>
            phone ? (
              <ContactLine key={index} name={name} phone={phone} />
            ) : (
              <PlanLine key={index}>{name}</PlanLine>
            ),
          )}
        </Column>
      )}
      {children}
    </Card>
  );
}

function PlanLine({ children }: { children: string }) {
  return (
    <Inline style={styles.line}>
      <Text variant="lead" ink="blue" aria-hidden>
        •
      </Text>
      <Text variant="lead" fill>
        {children}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, gap: space.sm },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  edit: { marginHorizontal: -space.sm },
  line: { alignItems: 'flex-start' },
});
