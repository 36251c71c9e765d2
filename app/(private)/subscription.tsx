export { SubscriptionScreen as default } from '@/components/premium/SubscriptionScreen';
