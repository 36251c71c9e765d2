// Adds, renames, retires and brings back a person's own fields. None is ever deleted, so its history stays.
import { cardIsFull, hasRoom, type FieldDesign } from '@middlewater/core/ownFields';

import { ExplainedError } from '@/services/problems';
import type { RecordStore } from '@/services/records/store';
import type { Clock } from '@/types/services';

export async function saveField(store: RecordStore, clock: Clock, design: FieldDesign, retired = false) {
  const fields = store.list('diary-fields').map(({ data }) => data);
  const former = fields.find(({ id }) => id === design.id);
  const joinsCard = !retired && (former?.retired ?? true);
  if (joinsCard && !hasRoom(fields)) throw new ExplainedError(cardIsFull);
  const createdAt = former?.createdAt ?? clock.now().toISOString();
  await store.save('diary-fields', design.id, { ...design, retired, createdAt });
}
