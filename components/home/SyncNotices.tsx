// The two things about syncing that Home mentions: a first download, and a session that needs a new code.
import { router } from 'expo-router';

import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useSessionState } from '@/components/data/useSessionState';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';

export function SyncNotices() {
  const needsCode = useSessionState((state) => state.needsCode);
  const firstDownload = useFirstDownload();
  if (needsCode) {
    return (
      <Notice
        icon="key-outline"
        message="Please sign in again to keep syncing. Everything on this phone is safe."
      >
        <Button label="Sign in again" accent="blue" onPress={() => router.push('/sign-in-again')} />
      </Notice>
    );
  }
  if (firstDownload === null) return null;
  return (
    <Notice
      icon="cloud-download-outline"
      message="Bringing your history to this phone. You can carry on meanwhile."
    >
      <ProgressBar label="History downloaded" fraction={firstDownload} accent="blue" />
    </Notice>
  );
}
