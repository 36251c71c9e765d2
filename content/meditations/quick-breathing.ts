// Paced breathing with a long breath out and no holds.
import type { MeditationText } from '@/types/meditation';

export const quickBreathing: MeditationText = {
  id: 'quick-breathing',
  kind: 'breathing',
  title: 'Quick breathing',
  summary: 'In for four, out for six. A longer breath out can help the body slow down.',
  icon: 'pulse-outline',
  defaultMinutes: 5,
  cautions: ['IN'],
  script: {
    pace: { in: 4, out: 6 },
    opening: [
      'Settle wherever you are. Your eyes can stay open.',
      'We will breathe in for four seconds, and out for six. Small, easy breaths are enough.',
      'If you feel dizzy or more anxious, go back to your own pace, and look around you.',
    ],
    middle: [
      [
        'Let the air leave slowly, as if through a straw.',
        'Come in through the nose, if that is comfortable.',
        'If you run out of air early, just wait for the next breath.',
        'There is no need to fill your lungs. Half full will do.',
      ],
      [
        'As the air goes out, let your shoulders sink.',
        'Let your jaw loosen, and your tongue lie still.',
        'Your hands have nothing to hold just now.',
        'Let the seat or the floor take more of your weight.',
      ],
      [
        'See if the breath can move lower, towards your belly.',
        'You might rest a hand there, and feel it rise.',
        'Notice your ribs widen, and then fall back.',
        'Let each breath be a little quieter than the last.',
      ],
      [
        'You might think one word as the air leaves. Perhaps, slow.',
        'Stretch the word out, so it lasts the whole way.',
        'Notice the small turn where out becomes in.',
        'Let the word fade, and keep only the rhythm.',
      ],
      [
        'Notice how you feel. Any change, or none, is all right.',
        'See if there is one place that feels a little easier.',
        'This pace can go with you, to a queue or a hard talk.',
        'Nobody around you needs to know you are doing it.',
      ],
    ],
    reminders: [
      'If you have lost the rhythm, join the next breath.',
      'Keep it light. There is nothing to force.',
      'Thoughts can carry on in the background.',
      'Take a few ordinary breaths whenever you like.',
      'Follow one breath from its start to its end.',
      'Feel the ground beneath you as you breathe.',
      'A sigh or a yawn is welcome.',
      'If your head feels light, make the breaths smaller.',
    ],
    closing: [
      'Let the counting go, and let your breath find its own pace.',
      'The bell is coming. One long breath out is there whenever you want it.',
    ],
  },
};
