// Takes the code that was mailed to an address: typed, pasted or filled in by the phone.
import { signInCode } from '@middlewater/core/fields';
import { useState } from 'react';

import { useSession } from '@/components/data/useSession';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, Problem } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface Props {
  email: string;
  submitLabel: string;
  accent?: 'red';
  onVerified?: () => unknown;
}

const resentWords = 'A new code is on its way. Only the newest one works.';

export function CodeForm({ email, submitLabel, accent, onVerified }: Props) {
  const session = useSession();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  useAnnouncement(resent ? resentWords : null);
  const verify = useAction(async (typed: string) => {
    setResent(false);
    await session.verifyCode(email, typed);
    await onVerified?.();
  });
  const resend = useAction(async () => {
    await session.requestCode(email);
    setCode('');
    setResent(true);
  });

  function type(typed: string) {
    setCode(typed);
    const digits = signInCode.safeParse(typed).data;
    // A stray space after a wrong code must not spend another of the five tries.
    if (digits && digits !== signInCode.safeParse(code).data) void verify.run(digits);
  }

  return (
    <Card>
      <TextField
        label="Six-digit code"
        value={code}
        onChangeText={type}
        error={resent ? undefined : verify.problem}
        hint="The email can take a minute, and may be in your spam folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => verify.run(code)}
      />
      <Problem message={resend.problem} />
      {resent && <Notice role="status" icon="mail-outline" message={resentWords} />}
      <Button label={submitLabel} accent={accent} busy={verify.busy} onPress={() => verify.run(code)} />
      <Button label="Send a new code" look="quiet" busy={resend.busy} onPress={() => resend.run()} />
    </Card>
  );
}
