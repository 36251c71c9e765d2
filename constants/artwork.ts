// Colours for the drawn shore. Artwork never carries text.
import type { ModuleId } from '@middlewater/core/modules';

export const shoreLight = {
  dawn: {
    sky: ['#C9C6E2', '#F8D9C0'],
    disc: '#FFF1D6',
    hills: ['#B7B0CB', '#9AA5A8'],
    water: '#A9C0CC',
    glint: '#FBE7D4',
    sand: '#EADAC3',
    shade: '#D3BFA3',
  },
  day: {
    sky: ['#BBD8E6', '#EFF0E4'],
    disc: '#FFF8E1',
    hills: ['#B4C9C0', '#8FAE8B'],
    water: '#93BDD1',
    glint: '#E6F2F5',
    sand: '#EDE0C8',
    shade: '#D6C4A5',
  },
  dusk: {
    sky: ['#8D86B3', '#EDB795'],
    disc: '#FDE0B4',
    hills: ['#94839F', '#6F7385'],
    water: '#8494B1',
    glint: '#F4CDAE',
    sand: '#D6BDA3',
    shade: '#B99E85',
  },
  night: {
    sky: ['#1F2940', '#44506E'],
    disc: '#F0EAD8',
    hills: ['#36425A', '#2A3747'],
    water: '#364F66',
    glint: '#8FA4B8',
    sand: '#5A5450',
    shade: '#45403D',
  },
} as const;

export type TimeOfDay = keyof typeof shoreLight;

/** Two shades a module, so that stones in a stack stand apart. */
export const stoneTints: Record<ModuleId, readonly [string, string]> = {
  mindfulness: ['#74946F', '#8FAE8B'],
  distress: ['#4F7F96', '#6C9AAF'],
  emotion: ['#B06F57', '#C4846C'],
  interpersonal: ['#8B7DAD', '#A89BC4'],
};
