// The setting that turns the app lock on and off. Both ways, the phone first confirms its owner.
import { Platform } from 'react-native';

import { SwitchRow } from '@/components/settings/SwitchRow';
import { useAction } from '@/components/ui/useAction';

import { useAppLock } from './useAppLock';

const hint = `Asks for your face, fingerprint or passcode on this phone.${Platform.OS === 'android' ? ' It also stops screenshots.' : ''}`;

export function LockSwitch() {
  const { lock, isOn } = useAppLock();
  const change = useAction((on: boolean) => (on ? lock.turnOn() : lock.turnOff()));
  return (
    <SwitchRow
      icon="lock-closed-outline"
      label="App lock"
      hint={hint}
      on={isOn}
      onChange={change.run}
      problem={change.problem}
    />
  );
}
