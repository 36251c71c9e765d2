// Changes the numbers behind Crisis's call buttons.
import { useState } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useProfile } from '@/components/data/useProfile';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { useLeave } from '@/components/ui/navigation';
import { Notice, Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { numbersToSave, typedFromProfile, type TypedNumbers } from '@/services/settings/typedNumbers';

import { NumbersForm } from './NumbersForm';

export function NumbersScreen() {
  const store = useRecordStore();
  const region = useServices().region();
  const saved = typedFromProfile(useProfile(), region);
  const [draft, setDraft] = useLocalValue<TypedNumbers>('numbers-draft');
  const [tried, setTried] = useState(false);
  const leave = useLeave();
  const save = useAction(async () => {
    setTried(true);
    const numbers = numbersToSave(draft ?? saved, region);
    if (!numbers) return;
    await store?.saveProfile(numbers);
    setDraft(null);
    showToast('Crisis numbers saved');
    leave();
  });

  return (
    <Screen
      title="Crisis numbers"
      subtitle="The call buttons use these, even offline. Change them if you travel."
      footer={
        <>
          <Problem message={save.problem} />
          <Button label="Save" busy={save.busy} onPress={() => save.run()} />
        </>
      }
    >
      <NumbersForm typed={draft ?? saved} showsProblems={tried} onChange={setDraft} />
      {draft && (
        <Notice
          accent="muted"
          message={`Until you save, the buttons call ${saved.crisisLine} and ${saved.emergencyNumber}.`}
        >
          <Button label="Undo my changes" look="quiet" accent="muted" onPress={() => setDraft(null)} />
        </Notice>
      )}
    </Screen>
  );
}
