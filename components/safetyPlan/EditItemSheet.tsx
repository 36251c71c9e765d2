// Rewords or removes one item of the plan.
import { withoutItem, type PlanItem, type PlanPart } from '@middlewater/core/safetyPlan';

import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

import { ItemFields } from './ItemFields';
import { useChangePlan, type ChangePlan } from './useChangePlan';
import { useItemForm } from './useItemForm';

export function EditItemSheet({
  part,
  item,
  onClose,
}: {
  part: PlanPart;
  item: PlanItem;
  onClose: () => void;
}) {
  const { change, problem } = useChangePlan();
  const changeAndClose: ChangePlan = async (edit) => {
    const isSaved = await change(edit);
    if (isSaved) onClose();
    return isSaved;
  };
  const form = useItemForm(part, changeAndClose, item);

  async function remove() {
    if (await changeAndClose((plan) => withoutItem(plan, part, item))) form.discard();
  }

  return (
    <Sheet open title="Make a change" onClose={onClose}>
      <ItemFields form={form} />
      <Problem message={problem} />
      <Button label="Save" onPress={form.submit} />
      <Button label="Remove from my plan" look="quiet" accent="red" onPress={remove} />
    </Sheet>
  );
}
