// Four equal phases. The pauses are always offered as optional.
import type { MeditationText } from '@/types/meditation';

export const boxBreathing: MeditationText = {
  id: 'box-breathing',
  kind: 'breathing',
  title: 'Box breathing',
  summary: 'In, hold, out, rest, for four seconds each. An even rhythm to gather a scattered mind.',
  icon: 'square-outline',
  defaultMinutes: 10,
  cautions: ['IN'],
  script: {
    pace: { in: 4, hold: 4, out: 4, rest: 4 },
    opening: [
      'Sit comfortably. Your eyes can stay open.',
      'This breath has four equal sides. In, hold, out and rest, for four seconds each.',
      'If the pauses feel wrong for your body, leave them out. If you feel dizzy or anxious, breathe as you usually do.',
    ],
    middle: [
      [
        'Keep the pauses soft. You are only waiting, with nothing clamped shut.',
        'Take in a little less air than you could. It makes the pause easier.',
        'Spread the breath out over all four seconds, so that it does not leave in a rush.',
        'After the rest, let the air come back gently, with no gasp.',
        'It can take a while to find the fit. Each round is a fresh try.',
      ],
      [
        'You might trace a square with one finger. Up, across, down, and back.',
        'Notice each corner, where one side turns into the next.',
        'See if you can round the corners off, so that nothing is sudden.',
        'Let the finger be still, and draw the square in your mind.',
        'One side may be easier than the others. Notice which.',
      ],
      [
        'In the next pause, check your shoulders and your jaw. They do not need to help.',
        'Notice how still the ribs are at the top of the breath.',
        'At the bottom of the breath, feel your weight on the seat.',
        'Listen during the pauses. The room may seem a little clearer.',
        'The air may feel cool on the way in, and warmer on the way out.',
      ],
      [
        'Whatever else is going on, there is only one side of the square to do at a time.',
        'See if the rhythm can carry on with less effort from you.',
        'Think of a moment when a steady breath might be useful.',
        'Picture yourself there, taking one quiet round before you speak.',
        'Notice how your attention is now, compared with when you began.',
      ],
    ],
    reminders: [
      'If you lose your place, wait for the next breath in.',
      'Take a break for a few ordinary breaths, whenever you want one.',
      'When the mind wanders, meet the square at the next corner.',
      'Comfort matters more than keeping time.',
      'Feel your feet, and the ground under them.',
      'If you feel short of air, let the pauses go.',
      'You might count along silently, from one to four.',
      'Let your face be easy.',
    ],
    closing: [
      'Let the square go, and breathe however you like.',
      'Look around you. When the bell sounds, move on in your own time.',
    ],
  },
};
