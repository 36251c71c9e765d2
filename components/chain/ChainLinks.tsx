// A chain's answers, drawn as links that lead one to the next.
import type { Answer } from '@middlewater/core/records/activity';
import { StyleSheet, View } from 'react-native';

import { AnswerList } from '@/components/practice/AnswerList';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';

export const chainAccent = 'green';

export function ChainLinks({ answers }: { answers: readonly Answer[] }) {
  const colors = useColors();
  return (
    <View>
      {answers.map((answer, index) => {
        const leadsOn = index < answers.length - 1;
        return (
          <View key={index} style={styles.link}>
            <View style={styles.rail}>
              <View style={[styles.ring, { borderColor: colors[chainAccent] }]} />
              {leadsOn && <View style={[styles.line, { backgroundColor: colors.inset }]} />}
            </View>
            <View style={[styles.words, leadsOn && styles.spaced]}>
              <AnswerList answers={[answer]} accent={chainAccent} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  ring: { width: 12, height: 12, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
