export { NameScreen as default } from '@/components/settings/NameScreen';
