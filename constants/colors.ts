// Every colour in the app. A test holds each text colour to 4.8:1 on each ground of its theme.
import type { EmotionKey } from '@middlewater/core/diaryCard';
import type { ModuleId } from '@middlewater/core/modules';

const light = {
  page: '#F5F0EB',
  card: '#FFFFFF',
  inset: '#E8E0D5',
  text: '#2C2825',
  muted: '#6B5D4D',
  green: '#46683F',
  blue: '#35647A',
  clay: '#94492F',
  violet: '#62528C',
  /** For emergency calls and deleting, nothing else. Problems are clay. */
  red: '#A33636',
  /** Text and icons on a filled accent. */
  onAccent: '#FFFFFF',
  /** The edge of a field or an empty tick box. */
  outline: '#8C7F70',
  scrim: 'rgba(28, 26, 24, 0.55)',
  shadow: '0 2px 8px rgba(44, 40, 37, 0.06)',
  /** A pale ground for each accent. */
  wash: {
    green: '#E3ECE0',
    blue: '#DFEBF0',
    clay: '#F6E4DB',
    violet: '#EAE5F3',
    red: '#F8E3E1',
    muted: '#EEE8DF',
  },
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#1C1A18',
  card: '#2C2825',
  inset: '#3D3835',
  text: '#F5F0EB',
  muted: '#BDB1A3',
  green: '#A5C4A0',
  blue: '#93BDD1',
  clay: '#E0A48C',
  violet: '#BFB3DC',
  red: '#F09090',
  onAccent: '#1C1A18',
  outline: '#8F8478',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  wash: {
    green: '#313D2F',
    blue: '#2A3A42',
    clay: '#45322A',
    violet: '#3A3448',
    red: '#472C2B',
    muted: '#38332F',
  },
};

export const themes = { light, dark };
export type ThemeName = keyof typeof themes;

export type Accent = keyof Colors['wash'];
export type Ink = Accent | 'text' | 'onAccent';

export const moduleAccents: Record<ModuleId, Accent> = {
  mindfulness: 'green',
  distress: 'blue',
  emotion: 'clay',
  interpersonal: 'violet',
};

export const emotionAccents: Record<EmotionKey, Accent> = {
  sadness: 'blue',
  anxiety: 'violet',
  anger: 'clay',
  shame: 'muted',
  joy: 'green',
};
