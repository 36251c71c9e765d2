export { ChainsScreen as default } from '@/components/chain/ChainsScreen';
