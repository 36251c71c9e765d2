// Why there is nothing to export yet: a file made from part of a history would look whole and be wrong.
import { router } from 'expo-router';

import { useSessionState } from '@/components/data/useSessionState';
import { useSyncNow } from '@/components/data/useSyncNow';
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';

export function AwaitingHistory() {
  const { firstDownload, problem, syncing } = useSyncStatus();
  const needsCode = useSessionState((state) => state.needsCode);
  const syncNow = useSyncNow();
  if (firstDownload === null) return <Loading label="Opening your history…" />;

  const cause = problem
    ? 'Part of your history has not reached this phone yet. Connect to fetch the rest.'
    : 'Your history is still on its way to this phone.';
  return (
    <Notice
      icon="cloud-download-outline"
      message={`${cause} Export waits for all of it, so that no day is missed.`}
    >
      {!problem && <ProgressBar label="History downloaded" fraction={firstDownload} accent="blue" />}
      {needsCode && (
        <Button label="Sign in again" accent="blue" onPress={() => router.push('/sign-in-again')} />
      )}
      {problem && !needsCode && <Button label="Try again" accent="blue" busy={syncing} onPress={syncNow} />}
    </Notice>
  );
}
