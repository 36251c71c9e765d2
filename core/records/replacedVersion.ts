// A version of a record that lost to another phone's, kept whole.
import { z } from 'zod';

import { instant } from '../fields';

export const replacedVersion = z.looseObject({
  kind: z.string(),
  key: z.string(),
  updatedAt: instant,
  data: z.looseObject({}),
});
export type ReplacedVersion = z.infer<typeof replacedVersion>;
