export { UrgeCheckScreen as default } from '@/components/diary/UrgeCheckScreen';
