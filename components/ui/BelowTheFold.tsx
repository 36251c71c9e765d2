// Draws the lower part of a long page just after its first paint, so that a tap is answered sooner.
import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : <Room />;
}

/** Keeps whatever follows from flashing into view meanwhile. */
function Room() {
  return <View style={{ height: useWindowDimensions().height }} />;
}
