export { NumbersScreen as default } from '@/components/settings/NumbersScreen';
