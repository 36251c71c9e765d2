// Changes the name that Home greets.
import { useState } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useProfile } from '@/components/data/useProfile';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useSessionState } from '@/components/data/useSessionState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLeave } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';

import { NameField, problemWithName } from './NameField';

export function NameScreen() {
  const store = useRecordStore();
  const email = useSessionState(({ account }) => account?.email);
  const { displayName = '' } = useProfile();
  const [draft, setDraft] = useLocalValue<string>('name-draft');
  const name = draft ?? displayName;
  const [tried, setTried] = useState(false);
  const leave = useLeave();
  const save = useAction(async () => {
    setTried(true);
    if (problemWithName(name)) return;
    await store?.saveProfile({ displayName: name });
    setDraft(null);
    showToast('Name saved');
    leave();
  });

  return (
    <Screen
      title="Your profile"
      subtitle={`Signed in as ${email}`}
      footer={<Button label="Save" busy={save.busy} onPress={() => save.run()} />}
    >
      <Card>
        <NameField
          name={name}
          showsProblem={tried}
          onChange={(typed) => setDraft(typed === displayName ? null : typed)}
          onSubmit={save.run}
        />
        <Problem message={save.problem} />
      </Card>
    </Screen>
  );
}
