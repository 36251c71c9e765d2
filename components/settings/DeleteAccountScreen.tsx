// Deletes the account: a warning, the typed word, and a fresh code if the server asks for one.
import { confirmsDeletion } from '@middlewater/core/deletion';
import { useState } from 'react';

import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { FreshCode } from '@/components/signIn/FreshCode';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { hasCode } from '@/services/api/ApiError';

import { DeletionWarning } from './DeletionWarning';

export function DeleteAccountScreen() {
  const session = useSession();
  const email = useSessionState(({ account }) => account?.email);
  const [step, setStep] = useState<'warning' | 'word' | 'code'>('warning');
  const [word, setWord] = useState('');
  const [tried, setTried] = useState(false);
  const remove = useAction(async () => {
    setTried(true);
    setStep('word');
    if (!confirmsDeletion(word)) return;
    await session.deleteAccount().then(
      () => showToast('Your account has been deleted. Take good care.'),
      (error: unknown) => {
        if (!hasCode(error, 'reauth_required', 'unauthorized')) throw error;
        setStep('code');
      },
    );
  });

  if (step === 'warning') return <DeletionWarning onContinue={() => setStep('word')} />;
  if (step === 'code') {
    return (
      <Screen
        title="Confirm it's you"
        subtitle="It has been a while since you signed in. Entering the code deletes your account."
        onBack={() => setStep('word')}
      >
        <FreshCode accent="red" submitLabel="Confirm and delete" onVerified={remove.run} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Are you sure?"
      subtitle={`Your account (${email}) will be gone for good.`}
      above={<StepBar step={2} of={2} accent="red" />}
      onBack={() => setStep('warning')}
      closingLine="Crisis lines and crisis skills still work without an account."
    >
      <Card>
        <TextField
          label="Type DELETE to confirm"
          value={word}
          onChangeText={setWord}
          error={tried && !confirmsDeletion(word) ? 'Type the word DELETE, and nothing else.' : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
        />
        <Problem message={remove.problem} />
        <Button label="Delete my account" accent="red" busy={remove.busy} onPress={() => remove.run()} />
        <Button label="Keep my account" look="quiet" disabled={remove.busy} onPress={goBack} />
      </Card>
    </Screen>
  );
}
