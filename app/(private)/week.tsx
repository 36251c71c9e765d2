export { WeekScreen as default } from '@/components/diary/week/WeekScreen';
