// Leaves Crisis. It appears where the diary's Save just was, so a check-in holds it back from a double tap.
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';

const doubleTapMs = 700;

export function OkayButton({ followsSave, onLeave }: { followsSave: boolean; onLeave: () => void }) {
  const screen = useNavigation();
  const [isHeldBack, setHeldBack] = useState(followsSave);
  useEffect(() => {
    const timer = setTimeout(() => setHeldBack(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

  function leave() {
    if (!screen.isFocused()) return;
    goBack();
    onLeave();
  }

  return <Button label="I'm okay for now" look="soft" disabled={isHeldBack} onPress={leave} />;
}
