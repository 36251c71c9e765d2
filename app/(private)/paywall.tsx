import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '@/components/premium/PaywallScreen';

export default function PaywallRoute() {
  return <PaywallScreen reason={useLocalSearchParams<{ for?: string }>().for} />;
}
