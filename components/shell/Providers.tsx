// What every screen stands on: the services, the session, the theme and the fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { SessionContext } from '@/components/data/SessionContext';
import { ThemeContext } from '@/components/ui/theme';
import { themes } from '@/constants/colors';
import { createSession } from '@/services/session/session';
import type { Services } from '@/types/services';

import { ServicesContext } from './ServicesContext';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const [session] = useState(() => createSession(services));
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontsFailed] = useFonts({ Nunito_500Medium, Nunito_700Bold, ...Ionicons.font });

  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  useEffect(() => {
    void setBackgroundColorAsync(themes[theme].page);
  }, [theme]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <ThemeContext value={theme}>
          {/* Help in the system's typeface is better than none. */}
          {(fontsLoaded || fontsFailed) && children}
        </ThemeContext>
      </SessionContext>
    </ServicesContext>
  );
}
