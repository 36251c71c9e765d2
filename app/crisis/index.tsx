export { CrisisScreen as default } from '@/components/crisis/CrisisScreen';
