// For a link that leads nowhere in this version of the app.
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export function NotFound() {
  return (
    <Screen title="Nothing here" subtitle="That link doesn't lead anywhere in Middlewater.">
      <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
