// The first screen: what Middlewater is, then signing in with an address and a mailed code.
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { Screen } from '@/components/ui/Screen';

import { AddressStep } from './AddressStep';
import { CodeForm } from './CodeForm';
import { Introduction } from './Introduction';

export function WelcomeScreen() {
  const status = useSessionState((state) => state.status);
  const [step, setStep] = useState<'introduction' | 'address' | 'code'>('introduction');
  const [email, setEmail] = useState('');

  if (status !== 'signedOut' && status !== 'starting') return <Redirect href="/" />;
  if (step === 'introduction') return <Introduction onSignIn={() => setStep('address')} />;
  if (step === 'address') {
    return (
      <AddressStep
        email={email}
        onChange={setEmail}
        onSent={() => setStep('code')}
        onBack={() => setStep('introduction')}
      />
    );
  }
  return (
    <Screen
      title="Check your email"
      subtitle={`We sent a code to ${email}. It works for ten minutes.`}
      onBack={() => setStep('address')}
    >
      <CodeForm email={email} submitLabel="Sign in" />
    </Screen>
  );
}
