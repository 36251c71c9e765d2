// Whether the account has everything that this phone has, and what to do if not.
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSessionState } from '@/components/data/useSessionState';
import { useSyncNow } from '@/components/data/useSyncNow';
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { useWatched } from '@/components/data/useWatched';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RowIcon } from '@/components/ui/RowIcon';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/constants/spacing';
import { describeRefusals, describeSync } from '@/services/settings/syncWords';

export function SyncCard() {
  const store = useRecordStore();
  const status = useSyncStatus();
  const hourCycle = useHourCycle();
  const needsCode = useSessionState((state) => state.needsCode);
  const refusals = useWatched(store?.state, () =>
    store && status.refused > 0 ? describeRefusals(store) : '',
  );
  const syncNow = useSyncNow();
  const [hasTried, setTried] = useState(false);
  const sync = useAction(() => syncNow().then(() => setTried(true)));
  const { title, detail, isSettled } = describeSync(status, needsCode, hourCycle);
  useAnnouncement(hasTried && !sync.busy ? title : null);

  return (
    <Card style={styles.card}>
      <Inline gap="md" accessible>
        <RowIcon
          name={isSettled ? 'cloud-done-outline' : 'cloud-outline'}
          accent={isSettled ? 'green' : 'muted'}
        />
        <Column fill gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        </Column>
      </Inline>
      {!!refusals && (
        <Notice
          icon="alert-circle-outline"
          accent="clay"
          message={`Kept on this phone only. Saving again, or updating the app, may help.\n${refusals}`}
        />
      )}
      {needsCode ? (
        <Button label="Sign in again" accent="blue" onPress={() => router.push('/sign-in-again')} />
      ) : (
        <Button
          label="Sync now"
          look="soft"
          icon="sync-outline"
          busy={sync.busy}
          onPress={() => sync.run()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg } });
