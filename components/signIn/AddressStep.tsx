// Asks for the address and mails it a code.
import { email as emailRule, problemWith } from '@middlewater/core/fields';
import { useState } from 'react';

import { useSession } from '@/components/data/useSession';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';

interface Props {
  email: string;
  onChange: (email: string) => void;
  onSent: () => void;
  onBack: () => void;
}

export function AddressStep({ email, onChange, onSent, onBack }: Props) {
  const session = useSession();
  const [tried, setTried] = useState(false);
  const send = useAction(async () => {
    setTried(true);
    const address = emailRule.safeParse(email).data;
    if (!address) return;
    await session.requestCode(address);
    onChange(address);
    onSent();
  });

  return (
    <Screen
      title="Sign in"
      subtitle="New or returning, it's the same: we email you a six-digit code. There is no password."
      onBack={onBack}
      closingLine="The email says nothing about what the app is for."
    >
      <Card>
        <TextField
          label="Email address"
          value={email}
          onChangeText={onChange}
          error={tried ? problemWith(emailRule, email) : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => send.run()}
        />
        <Problem message={send.problem} />
        <Button
          label={send.problem ? 'Try again' : 'Send me a code'}
          busy={send.busy}
          onPress={() => send.run()}
        />
      </Card>
    </Screen>
  );
}
