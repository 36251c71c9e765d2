export { MyCardScreen as default } from '@/components/diary/myCard/MyCardScreen';
