// Whose account this is, and whether it has premium.
import { router } from 'expo-router';

import { usePremium } from '@/components/data/usePremium';
import { useProfile } from '@/components/data/useProfile';
import { useSessionState } from '@/components/data/useSessionState';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function ProfileCard() {
  const { displayName } = useProfile();
  const email = useSessionState(({ account }) => account?.email);
  const premium = usePremium();
  return (
    <Card accent={premium ? 'violet' : 'green'} onPress={() => router.push('/settings/profile')}>
      <Inline>
        <Column fill gap="xxs">
          <Inline wrap>
            <Text variant="figure">{displayName}</Text>
            {premium && <Badge label="Premium" icon="sparkles" accent="violet" />}
          </Inline>
          <Text variant="small" ink="muted">
            {email}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}
