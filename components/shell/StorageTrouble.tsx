// What stands in for the app when the phone's records can't be opened. Nothing here erases them.
import { useSession } from '@/components/data/useSession';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';

const words = {
  keychainLocked: {
    title: 'Waiting for your phone',
    subtitle: 'Your diary is safe.',
    detail:
      'Your phone keeps the key to your diary, and has not handed it over yet. Unlock the phone, and Middlewater will open by itself.',
  },
  newerStore: {
    title: 'Please update Middlewater',
    subtitle: 'Your diary is safe, and has been left untouched.',
    detail:
      'It was saved by a newer version of the app than this one. Update Middlewater from your app store to open it.',
  },
  unreadable: {
    title: "We couldn't open your diary",
    subtitle: 'Nothing has been changed or written over.',
    detail:
      'Trying again, or restarting your phone, often helps. If it does not, restore from your account. That keeps all that can still be read here, and downloads the rest again.',
  },
};

export function StorageTrouble({ status }: { status: keyof typeof words }) {
  const session = useSession();
  const retry = useAction(session.retry);
  const restore = useAction(session.restoreFromServer);
  const { detail, ...heading } = words[status];
  return (
    <Screen kind="root" {...heading} closingLine="Crisis lines and crisis skills still work.">
      <Card>
        <Text>{detail}</Text>
        <Problem message={restore.problem} />
        {status !== 'newerStore' && (
          <Button label="Try again" busy={retry.busy} onPress={() => retry.run()} />
        )}
        {status === 'unreadable' && (
          <Button
            label="Restore from my account"
            look="soft"
            busy={restore.busy}
            onPress={() => restore.run()}
          />
        )}
      </Card>
    </Screen>
  );
}
