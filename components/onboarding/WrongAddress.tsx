// A way out for someone who meant to open an account that they already have.
import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';

export function WrongAddress() {
  const email = useSessionState(({ account }) => account?.email);
  const signOut = useAction(useSession().signOut);
  return (
    <Column gap="xxs">
      <Text variant="small" ink="muted" centred>
        A new account for {email}
      </Text>
      <Button label="Use another address" look="quiet" busy={signOut.busy} onPress={() => signOut.run()} />
      <Problem message={signOut.problem} />
    </Column>
  );
}
