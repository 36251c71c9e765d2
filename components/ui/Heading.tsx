// A heading that a screen reader can jump to, and that can take the focus when a new step appears.
import { use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import type { Ink } from '@/constants/colors';

import { Covered } from './Covered';
import { Text } from './Text';

const variants = { 1: 'title', 2: 'heading', 3: 'strong' } as const;

interface Props {
  children: string;
  level?: keyof typeof variants;
  ink?: Ink;
  centred?: boolean;
  /** Takes the focus when it appears, and again whenever its words change. */
  takesFocus?: boolean;
}

export function Heading({ children, level = 2, takesFocus, ...look }: Props) {
  const { focusOn } = useServices();
  const view = useRef<View>(null);
  const isCovered = use(Covered);
  useEffect(() => {
    if (!takesFocus || isCovered) return;
    // Waiting for the frame forces no early layout, and lets a sheet note where to give the focus back.
    const frame = requestAnimationFrame(() => view.current && focusOn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [takesFocus, isCovered, children, focusOn]);

  return (
    <View ref={view} accessible role="heading" aria-level={level} tabIndex={-1} style={styles.heading}>
      {/* Both platforms grow large titles less than body text, so that a long word still fits a line. */}
      <Text variant={variants[level]} maxFontSizeMultiplier={level === 1 ? 1.4 : undefined} {...look}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, maxWidth: '100%', outlineStyle: 'solid', outlineWidth: 0 },
});
