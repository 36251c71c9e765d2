// Beneath `true`, as behind the app lock, the data hooks act as if nobody were signed in.
import { createContext } from 'react';

export const Concealed = createContext(false);
