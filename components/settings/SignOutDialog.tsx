// Asks before signing out, and says exactly what would be lost.
import { useRecordStore } from '@/components/data/useRecordStore';
import { useSession } from '@/components/data/useSession';
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { useWatched } from '@/components/data/useWatched';
import { Dialog } from '@/components/ui/Dialog';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { countDrafts, describeLoss } from '@/services/settings/signOutLoss';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const local = useRecordStore()?.local;
  const drafts = useWatched(local?.state, () => (local ? countDrafts(local) : 0));
  const { pending, refused } = useSyncStatus();
  const loss = describeLoss(pending + refused, drafts);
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
