import { usePremium } from '@/components/data/usePremium';
import { Badge } from '@/components/ui/Badge';

export function PremiumBadge() {
  return usePremium() && <Badge label="Premium" icon="sparkles" accent="violet" />;
}
