// Writes a ticket. It is saved like any record, so it needs no connection.
import { problemWith } from '@middlewater/core/fields';
import { limits } from '@middlewater/core/limits';
import { ticket } from '@middlewater/core/records/activity';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';

export function TicketForm() {
  const { clock, crypto } = useServices();
  const store = useRecordStore();
  const email = useSessionState(({ account }) => account?.email);
  const [message = '', setMessage] = useLocalValue<string>('ticket-draft');
  const [tried, setTried] = useState(false);
  const problem = problemWith(ticket.shape.message, message);
  const send = useAction(async () => {
    setTried(!!problem);
    if (problem) return;
    const id = crypto.uuid();
    await store?.save('tickets', id, { id, message, createdAt: clock.now().toISOString() });
    setMessage(null);
    Keyboard.dismiss();
    showToast('Thank you. Your message is saved.');
  });

  return (
    <Card>
      <TextField
        label="How can we help?"
        hint={`We reply to ${email}. Nothing from your diary is attached.`}
        value={message}
        onChangeText={(typed) => setMessage(typed || null)}
        error={tried ? problem : undefined}
        limit={limits.ticket}
        multiline
      />
      <Problem message={send.problem} />
      <Button label="Send" icon="paper-plane-outline" busy={send.busy} onPress={() => send.run()} />
    </Card>
  );
}
