export { CrisisMeditationScreen as default } from '@/components/meditate/CrisisMeditationScreen';
