// The numbers to call. There are always some, whether or not an account is open.
import { useProfile } from '@/components/data/useProfile';
import { useServices } from '@/components/shell/ServicesContext';
import { helpNumbers } from '@/services/crisis/numbers';

export const useHelpNumbers = () => helpNumbers(useProfile(), useServices().region());
