// Unlocks the app without leaving Crisis. Its words are the same whether or not there is a plan.
import { Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import { useAppLock } from './useAppLock';
import { useUnlock } from './useUnlock';

export function UnlockRow() {
  const unlock = useUnlock();
  if (!useAppLock().isLocked) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="lock-open-outline"
          accent="muted"
          title="Unlock to see my people"
          subtitle="Any numbers in your safety plan"
          onPress={() => unlock.run()}
        />
      </RowGroup>
      <Problem message={unlock.problem} />
    </>
  );
}
