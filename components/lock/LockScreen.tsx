// What anyone who picks up the phone sees: a way in for its owner, and help for everybody.
import { useFocusEffect } from 'expo-router';
import { Keyboard } from 'react-native';

import { Shore } from '@/components/home/Shore';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Notice, Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

import { useUnlock } from './useUnlock';

export function LockScreen() {
  const { deviceLock } = useServices();
  const unlock = useUnlock();

  // Neither the keyboard nor the back button may work on the hidden screens.
  useFocusEffect(() => {
    Keyboard.dismiss();
    return deviceLock.leaveOnBack();
  });

  return (
    <Screen
      kind="root"
      title="Middlewater is locked"
      subtitle="Open it the way you open your phone."
      above={<Shore stonesIn={() => 4} label="A quiet shore" />}
      footer={
        <>
          <Problem message={unlock.problem} />
          <Button label="Unlock" icon="lock-open-outline" busy={unlock.busy} onPress={() => unlock.run()} />
        </>
      }
    >
      <Notice icon="help-buoy-outline" message="Help is never locked. The button at the top always works." />
    </Screen>
  );
}
