import { Notice } from '@/components/ui/Notice';

/** Stands in for the offer once the store has been paid, so that nobody is asked to pay twice. */
export function AwaitingServer() {
  return (
    <Notice
      role="status"
      icon="time-outline"
      accent="violet"
      message="The store has your subscription. Premium opens as soon as we can reach Middlewater, and there is nothing more to pay."
    />
  );
}
