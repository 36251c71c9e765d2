// Follows a tap or a sideways drag. A finger that is scrolling past reports nothing.
// It uses the plain responder, since Gesture Handler and the Reanimated it loads were a third of opening the diary card.
import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const slop = 10;

export function useTapOrDrag(onPoint: (pageX: number) => void): GestureResponderHandlers {
  const touch = useRef<{ x: number; y: number; kind: 'tap' | 'drag' | 'scroll' }>({
    x: 0,
    y: 0,
    kind: 'tap',
  });

  function kindBy({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const across = Math.abs(pageX - touch.current.x);
    const down = Math.abs(pageY - touch.current.y);
    if (touch.current.kind === 'tap' && Math.max(across, down) > slop) {
      touch.current.kind = across > down ? 'drag' : 'scroll';
    }
    return touch.current.kind;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      touch.current = { x: pageX, y: pageY, kind: 'tap' };
    },
    onResponderMove(event) {
      if (kindBy(event) === 'drag') onPoint(event.nativeEvent.pageX);
    },
    onResponderRelease(event) {
      if (kindBy(event) !== 'scroll') onPoint(event.nativeEvent.pageX);
    },
    // The last event of an earlier scroll must not take a tap away.
    onResponderTerminationRequest: () => touch.current.kind === 'scroll',
  };
}
