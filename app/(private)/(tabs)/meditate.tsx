export { MeditateScreen as default } from '@/components/meditate/MeditateScreen';
