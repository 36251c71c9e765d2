// The intense exercise of TIP, with a warm-up, a cool-down and a seated choice.
import type { SkillText } from '@/types/skill';

export const tipIntenseExercise: SkillText = {
  id: 'tip-intense-exercise',
  title: 'TIP: Intense Exercise',
  icon: 'bicycle-outline',
  summary: 'A short burst of hard movement can give the energy of anger or fear somewhere to go.',
  whenToUse:
    'When you are pacing, shaking or too wound up to sit still, and your body is well enough to move. This is the I in TIP, a set of skills that work on a feeling through the body.',
  example:
    'Mia leaves a meeting so angry that she wants to quit on the spot. She walks round the block as fast as she can for ten minutes. She comes back still cross, and no longer about to resign.',
  keywords: [
    'tip',
    'tipp',
    'exercise',
    'angry',
    'rage',
    'restless',
    'agitated',
    'adrenaline',
    "can't sit still",
    'wound up',
    'crisis',
    'anger',
    'furious',
  ],
  cautions: ['EX'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Pick a movement',
      text: 'Skip this if you have a heart problem or an eating disorder, feel unwell, have barely eaten, or have had alcohol or drugs. Otherwise, pick one that suits your body.',
      options: [
        'March or jog on the spot',
        'Walk fast, somewhere safe',
        'Dance hard',
        'Step quickly from side to side',
        'Pump my arms while seated',
      ],
    },
    {
      kind: 'timed',
      title: 'Warm up',
      text: 'Start slowly. Stop at once if you feel dizzy or anything hurts. If you get chest pain, call your emergency number.',
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Speed up',
      text: 'Go faster, until you are breathing hard but can still say a few words. Put the feeling into the movement. You can stop early.',
      seconds: 180,
    },
    {
      kind: 'timed',
      title: 'Slow down',
      text: 'Ease off to a stroll or a sway. Let your arms hang. Give your breath time to catch up.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'See what is left',
      text: 'How much of that energy is left? It can take ten minutes or more to shift. What does your body need next?',
      options: [
        'A few more minutes of moving',
        'An easy walk',
        'Water and a sit down',
        'Some slow breaths',
        'Someone to talk to',
      ],
    },
  ],
};
