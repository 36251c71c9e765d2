// Has someone who is signed in prove their address again.
import { useState } from 'react';

import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';

import { CodeForm } from './CodeForm';

export function FreshCode(form: { submitLabel: string; accent?: 'red'; onVerified: () => unknown }) {
  const session = useSession();
  const email = useSessionState((state) => state.account?.email ?? '');
  const [sent, setSent] = useState(false);
  const send = useAction(async () => {
    await session.requestCode(email);
    setSent(true);
  });

  if (sent) return <CodeForm email={email} {...form} />;
  return (
    <Card>
      <Text>We will email a six-digit code to {email}.</Text>
      <Problem message={send.problem} />
      <Button label="Send me a code" busy={send.busy} onPress={() => send.run()} />
    </Card>
  );
}
