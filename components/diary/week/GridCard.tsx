// Rows of seven days under their dates. A screen reader hears each row as a sentence.
import type { Day } from '@middlewater/core/days';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';
import type { IconName } from '@/types/icon';

export interface Cell {
  text: string;
  icon?: IconName;
  /** The text, unless given. */
  spoken?: string;
  tone: 'none' | 'mild' | 'strong';
}

interface GridRow {
  id: string;
  label: string;
  accent: Accent;
  cells: (Cell | undefined)[];
}

interface Props {
  title: string;
  days: readonly Day[];
  rows: readonly GridRow[];
  children?: ReactNode;
}

const widthForSideLabels = 360;
const charactersInNarrowCell = 4;
const longWord = /[^\s-]{12}/;

function sentenceOf({ label, cells }: GridRow, weekdays: readonly string[]) {
  const answers = cells.flatMap((cell, index) =>
    cell ? `${weekdays[index]} ${cell.spoken ?? cell.text}` : [],
  );
  return `${label}: ${answers.join(', ') || 'not rated'}`;
}

export function GridCard({ title, days, rows, children }: Props) {
  const { width, fontScale } = useWindowDimensions();
  if (rows.length === 0) return null;
  const weekdays = days.map((day) => formatDay(day, 'weekday'));
  const hasLongNumber = rows.some(({ cells }) =>
    cells.some((cell) => cell && cell.text.length > charactersInNarrowCell),
  );
  const hasLongWord = rows.some(({ label }) => longWord.test(label));
  const layout =
    hasLongNumber || hasLongWord || width / fontScale < widthForSideLabels ? labelsAbove : labelsBeside;
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.label}>
          <Heading>{title}</Heading>
        </View>
        <View aria-hidden style={layout.cells}>
          {days.map((day, index) => (
            <Text key={day} variant="caption" ink="muted" centred fill maxFontSizeMultiplier={1.4}>
              {`${weekdays[index]?.slice(0, 2)}\n${Number(day.slice(8))}`}
            </Text>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <View key={row.id} accessible role="img" aria-label={sentenceOf(row, weekdays)} style={layout.row}>
          <Text variant="small" style={layout.label}>
            {row.label}
          </Text>
          <View style={layout.cells}>
            {row.cells.map((cell, index) => (
              <GridCell key={index} accent={row.accent} {...cell} />
            ))}
          </View>
        </View>
      ))}
      {children}
    </Card>
  );
}

function GridCell({ text = '–', icon, tone, accent }: Partial<Cell> & { accent: Accent }) {
  const colors = useColors();
  const grounds = { none: colors.page, mild: colors.wash[accent], strong: colors[accent] };
  const ink = ({ none: 'muted', mild: accent, strong: 'onAccent' } as const)[tone ?? 'none'];
  return (
    <View style={[styles.cell, tone && { backgroundColor: grounds[tone] }]}>
      {icon ? (
        <Icon name={icon} ink={ink} size={18} />
      ) : (
        <Text
          variant={text.length > 2 ? 'caption' : 'label'}
          ink={ink}
          centred
          maxFontSizeMultiplier={text.length > 2 ? 1.2 : 1.6}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm },
  cell: { flex: 1, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: space.sm },
});

const labelsAbove = StyleSheet.create({
  row: { gap: space.xs },
  label: {},
  cells: { flexDirection: 'row', gap: space.xxs },
});

const labelsBeside = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { width: '29%' },
  cells: { flex: 1, flexDirection: 'row', gap: space.xxs },
});
