// Tells the data hooks which screen they are on. Above the navigators there is none.
import { createContext, type ReactElement } from 'react';

interface Navigation {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

export const HostScreen = createContext<Navigation | null>(null);

/** A navigator's `screenLayout`. */
export const withHostScreen = ({
  navigation,
  children,
}: {
  navigation: Navigation;
  children: ReactElement;
}) => <HostScreen value={navigation}>{children}</HostScreen>;
