import { router, useNavigation } from 'expo-router';

/** A screen opened by a link or a notification has nothing behind it, so it goes Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * For leaving after an await, when the person may have gone to Crisis meanwhile.
 * It leaves now if this screen is in front, and otherwise when it next is.
 */
export function useLeave() {
  const screen = useNavigation();
  return (go: () => void = goBack) => {
    if (screen.isFocused()) return go();
    // The listener outlives the component, since a Delete button goes with what it deleted.
    const stop = screen.addListener('focus', () => {
      stop();
      go();
    });
  };
}
