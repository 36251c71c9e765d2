// Waits for something that happens in the background, for as long as a very busy machine could need.
import { vi } from 'vitest';

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 45_000 });
