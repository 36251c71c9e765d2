// Colours for the soundscapes' pictures: a sky from top to bottom, then one for each layer from far to near.
export const soundscapeTints = {
  none: { sky: ['#C9C6E2', '#F8D9C0'], layers: ['#FFF1D6', '#B7B0CB', '#A9C0CC', '#FBE7D4'] },
  ocean: { sky: ['#BBD8E6', '#F6EBD6'], layers: ['#FFF8E1', '#93BDD1', '#6C9AAF', '#4F7F96'] },
  rain: { sky: ['#7F89A8', '#C3CBD6'], layers: ['#8A9BA5', '#667F82', '#E9EDF2', '#E9EDF2'] },
  nature: { sky: ['#CFE3DC', '#F4F0D8'], layers: ['#B4C9B0', '#8FAE8B', '#587A55', '#587A55'] },
  fire: { sky: ['#2E2C45', '#7A5250'], layers: ['#3B3033', '#DE8B5F', '#FBD9A0', '#A8775A', '#FBD9A0'] },
} as const;
