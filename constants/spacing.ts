export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  /** The least that anything tappable measures. */
  touch: 44,
  button: 52,
  topBar: 56,
  accentEdge: 4,
  /** Keeps lines readable on a tablet. */
  widestPage: 620,
} as const;
