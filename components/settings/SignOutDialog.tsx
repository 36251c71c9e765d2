// Asks before signing out, and says exactly what would be lost.
import { useEffect, useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { useWatched } from '@/components/data/useWatched';
import { Dialog } from '@/components/ui/Dialog';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { checkBeforeSignOut, describeDoubt, type SignOutCheck } from '@/services/settings/signOutCheck';
import { countDrafts, describeLoss } from '@/services/settings/signOutLoss';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const local = useRecordStore()?.local;
  const drafts = useWatched(local?.state, () => (local ? countDrafts(local) : 0));
  const { pending, refused } = useSyncStatus();
  const needsCode = useSessionState((state) => state.needsCode);
  const sync = useSessionState((state) => state.sync);
  const [check, setCheck] = useState<SignOutCheck>('checking');
  useEffect(() => (sync ? checkBeforeSignOut(sync, setCheck) : undefined), [sync]);
  const warning = [describeLoss(pending + refused, drafts), describeDoubt(check, needsCode)]
    .filter(Boolean)
    .join(' ');
  const signOut = useAction(useSession().signOut);
  return (
    <Dialog
      open
      title="Sign out?"
      message="This removes your diary and any drafts from this phone and stops the reminder. Whatever has synced will be there when you sign in again."
      confirm={{
        label: check === 'checking' ? 'Checking your account' : warning ? 'Sign out anyway' : 'Sign out',
        accent: warning ? 'red' : 'green',
        busy: check === 'checking' || signOut.busy,
        onPress: () => signOut.run(),
      }}
      cancelLabel="Stay signed in"
      onClose={onClose}
    >
      <Problem message={warning} />
      <Problem message={signOut.problem} />
    </Dialog>
  );
}
