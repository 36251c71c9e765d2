// Stands above skills wherever a person may need more than a skill.
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

const message =
  "If you might hurt yourself, or someone is hurting you, you don't have to manage it alone. You can talk to someone now.";

export function WayToHelp() {
  useAnnouncement(message);
  return (
    <Notice icon="help-buoy-outline" message={message}>
      <Button label="Get help now" accent="blue" onPress={() => router.push('/crisis')} />
    </Notice>
  );
}
