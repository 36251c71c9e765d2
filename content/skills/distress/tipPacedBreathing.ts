// The paced breathing of TIP. It starts quicker, since a slow pace is hard to join in a panic.
import type { SkillText } from '@/types/skill';

export const tipPacedBreathing: SkillText = {
  id: 'tip-paced-breathing',
  title: 'TIP: Paced Breathing',
  icon: 'pulse-outline',
  summary:
    'Breathe out for longer than you breathe in. It can slow a racing body, and you can do it anywhere.',
  whenToUse:
    'When panic, anger or dread has sped you up. It needs no equipment, and other people are unlikely to notice. It is one of the two Ps in TIP, which is why some write TIPP.',
  example:
    'On a packed bus, Omar feels panic rising. He looks at the seat in front and breathes in for four, out for six. Three stops later he is still uneasy, but able to stay on.',
  keywords: [
    'tip',
    'tipp',
    'panic',
    'panic attack',
    'anxiety',
    'breathe',
    'calm down',
    'racing heart',
    'hyperventilating',
    "can't sleep",
    'crisis',
    'slow breathing',
    'anxious',
    'anxiety attack',
    'panicking',
    'scared',
    'freaking out',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Get settled',
      text: 'Sit or lean on something, with your eyes open. If you get dizzy, go back to your usual breathing. For new or severe chest pain, call your emergency number.',
    },
    {
      kind: 'breathing',
      title: 'Start easy',
      text: 'Breathe in softly. Breathe out through your lips, as if cooling soup. Small breaths are fine.',
      pace: { in: 3, out: 4 },
      breaths: 4,
    },
    {
      kind: 'breathing',
      title: 'Make the out-breath longer',
      text: 'Now in for four, out for six. Let your belly rise as the air comes in. If you lose the pace, join the next breath.',
      pace: { in: 4, out: 6 },
      breaths: 9,
    },
    {
      kind: 'choose',
      title: 'Check your body',
      text: 'Let your breath go its own way. How is your body now? Any answer is okay.',
      options: ['A little slower', 'About the same', 'More on edge', 'Hard to say'],
    },
    {
      kind: 'read',
      title: 'Again, or something else',
      text: 'You can go back for another round. If the breathing made things worse, press your feet down instead, and name three things you can see.',
    },
  ],
};
