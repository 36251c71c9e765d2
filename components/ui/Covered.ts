// Beneath `true`, screens are kept but out of sight. What would escape a hidden view must hold itself back.
import { createContext } from 'react';

export const Covered = createContext(false);
