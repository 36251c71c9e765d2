// All text goes through here, so that it takes its size and colour from the tokens.
import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { themes, type Colors, type Ink } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/typography';

import { ThemeContext } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
  /** Takes the rest of a row. */
  fill?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centred, fill, style, ...rest }: Props) {
  const inks = inkStyles[use(ThemeContext)];
  return (
    <NativeText
      style={[
        styles.wraps,
        styles[variant],
        centred && styles.centred,
        fill && styles.fill,
        inks[ink],
        style,
      ]}
      // A browser drops the limit, so the large-text pictures read it from here.
      testID={rest.maxFontSizeMultiplier ? `grows-to-${rest.maxFontSizeMultiplier}` : undefined}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});

// Made once, since a screen can hold hundreds of texts.
const inksOf = ({ wash: _, ...colors }: Colors) =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([ink, color]) => [ink, { color }])));
const inkStyles = { light: inksOf(themes.light), dark: inksOf(themes.dark) };
