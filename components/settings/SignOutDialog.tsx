// Asks before signing out, and says exactly what would be lost.
import { useEffect } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { useSyncNow } from '@/components/data/useSyncNow';
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { useWatched } from '@/components/data/useWatched';
import { Dialog } from '@/components/ui/Dialog';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { countDrafts, describeLoss } from '@/services/settings/signOutLoss';

const unconfirmed =
  "We can't check that your account has everything on this phone. Sign in again first to be sure.";

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const local = useRecordStore()?.local;
  const drafts = useWatched(local?.state, () => (local ? countDrafts(local) : 0));
  const { pending, refused } = useSyncStatus();
  const needsCode = useSessionState((state) => state.needsCode);
  const loss = describeLoss(pending + refused, drafts) ?? (needsCode ? unconfirmed : null);
  // If the server was restored from a backup, only a sync shows that this phone holds the one copy.
  const syncNow = useSyncNow();
  useEffect(() => void syncNow(), [syncNow]);
  const signOut = useAction(useSession().signOut);
  return (
    <Dialog
      open
      title="Sign out?"
      message="This removes your diary and any drafts from this phone and stops the reminder. Whatever has synced will be there when you sign in again."
      confirm={{
        label: loss ? 'Sign out anyway' : 'Sign out',
        accent: loss ? 'red' : 'green',
        busy: signOut.busy,
        onPress: () => signOut.run(),
      }}
      cancelLabel="Stay signed in"
      onClose={onClose}
    >
      <Problem message={loss} />
      <Problem message={signOut.problem} />
    </Dialog>
  );
}
