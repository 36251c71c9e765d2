// A session in the tab's list, with its length, its lock and whether it is on this phone.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccess } from '@/components/premium/useAccess';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/spacing';
import type { MeditationSession } from '@/types/meditation';

import { kinds } from './kinds';
import { useChoices } from './useChoices';

export function SessionRow({ session, isDownloaded }: { session: MeditationSession; isDownloaded: boolean }) {
  const { may, ifAllowed } = useAccess();
  const { minutes } = useChoices(session).choices;
  const { accent } = kinds[session.kind];
  const feature = { type: 'media', id: session.id } as const;
  return (
    <Row
      icon={session.icon}
      accent={accent}
      title={session.title}
      subtitle={session.summary}
      locked={!may(feature)}
      onPress={() => ifAllowed(feature, () => router.push(`/meditation/${session.id}`))}
    >
      <Inline wrap gap="xs" style={styles.badges}>
        <Badge label={`${minutes} min`} />
        {isDownloaded && <Badge label="On this phone" icon="checkmark" accent={accent} />}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
