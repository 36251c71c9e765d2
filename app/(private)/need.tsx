export { NeedScreen as default } from '@/components/skills/NeedScreen';
