// Looks for an earlier purchase, and says what it found.
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import type { Outcome, Subscriber } from '@/services/premium/subscription';
import { describeProblem } from '@/services/problems';

const outcomes: Record<Outcome, string> = {
  premium: 'Premium is restored.',
  waiting: "We can't reach Middlewater just now. Check your connection.",
  none: 'The store has no running subscription for you.',
};

export function RestoreButton({ subscriber }: { subscriber: Subscriber }) {
  const restore = useAction(() =>
    subscriber.restore().then(
      (outcome) => showToast(outcomes[outcome]),
      (error: unknown) => showToast(describeProblem(error, "The store didn't answer. Please try again.")),
    ),
  );
  return (
    <Button
      label="Restore purchase"
      look="quiet"
      accent="violet"
      busy={restore.busy}
      onPress={() => restore.run()}
    />
  );
}
