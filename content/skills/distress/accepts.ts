// ACCEPTS: distraction, one letter a step. Its sensations are vivid and never painful.
import type { SkillText } from '@/types/skill';

export const accepts: SkillText = {
  id: 'accepts',
  title: 'Distract with ACCEPTS',
  icon: 'shuffle-outline',
  summary: 'Seven ways to give your mind somewhere else to be while the feeling is at its worst.',
  whenToUse:
    "When a feeling or an urge is too strong to face and the problem can't be fixed right now. It is a short break, and you can come back to the problem later.",
  example:
    'It is midnight and Jo badly wants to ring her ex. She pairs up all her socks, puts on a comedy and lists animals from A to Z. Half an hour goes by without the call.',
  keywords: [
    'accepts',
    'distract',
    'distraction',
    'urge',
    'self-harm',
    "can't stop thinking",
    'take my mind off',
    'spiralling',
    'spiraling',
    'crisis',
    'overthinking',
    'craving',
    'hurt myself',
    'cutting',
  ],
  cautions: ['PA'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Activities',
      text: 'Pick one thing to keep your hands busy, and start it. If it holds your attention, stay with it. If not, the next step has another idea.',
      options: [
        'Pair up some socks',
        'Play a puzzle game',
        'Put a shelf in order',
        'Doodle on paper',
        'Make the bed',
      ],
    },
    {
      kind: 'choose',
      title: 'Contributing',
      text: 'Do one small, kind thing for someone else. Which is easiest from where you are?',
      options: [
        'Thanking someone',
        'Asking a friend about their day',
        'Feeding a pet or watering a plant',
        'Doing a chore for someone',
      ],
    },
    {
      kind: 'read',
      title: 'Comparisons',
      text: 'Compare now with a hard time that has since eased. It may have felt endless then, too. If comparing makes you feel worse, go to the next step.',
    },
    {
      kind: 'choose',
      title: 'Emotions',
      text: 'Find something to watch or hear with a different mood from the one you are in.',
      options: [
        'A funny video',
        'A song with a bounce',
        'A gentle, familiar show',
        'Clips of animals',
        'A gripping story',
      ],
    },
    {
      kind: 'timed',
      title: 'Pushing away',
      text: 'Picture the problem as a heavy bag. See yourself set it down outside the door. Tell it, "Later. Not now."',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Thoughts',
      text: 'Name an animal that starts with A. Then B, then C. Skip any letter that you get stuck on.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'Sensations',
      text: 'Give your senses something bold to notice. It should never hurt.',
      options: [
        'Suck a strong mint',
        'Taste something sour',
        'Smell coffee or soap',
        'Sip some cool water',
        'Feel fresh air on my face',
      ],
    },
    {
      kind: 'read',
      title: 'When the break ends',
      text: 'Keep going with whichever idea held you best. The problem can wait until you are steadier. If you don\'t feel safe, tap "I\'m struggling" to reach someone.',
    },
  ],
};
