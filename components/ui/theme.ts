// The current theme. One context, so that only the root listens to the system.
import { createContext, use } from 'react';

import { themes, type ThemeName } from '@/constants/colors';

export const ThemeContext = createContext<ThemeName>('light');

export const useColors = () => themes[use(ThemeContext)];
