// Alternate rebellion: harmless outlets for the wish to defy.
import type { SkillText } from '@/types/skill';

export const alternateRebellion: SkillText = {
  id: 'alternate-rebellion',
  title: 'Alternate Rebellion',
  icon: 'color-palette-outline',
  summary: "Keep your defiance and lose the damage. Find a way to rebel that doesn't cost you.",
  whenToUse:
    "When part of a harmful habit's pull is that you are not supposed to do it, or you are sick of being good.",
  example:
    'After another lecture from her parents, Zoe wants to get drunk just to show them. She paints her nails five clashing colours, turns up her loudest album and writes a furious song instead.',
  keywords: [
    'rebel',
    'rebellion',
    'defiant',
    'sick of rules',
    'bored',
    'reckless',
    'act out',
    'screw it',
    'addiction',
    'told what to do',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'What I am up against',
      text: 'What do you most want to push back on?',
      options: [
        'Being told what to do',
        "Other people's hopes for me",
        'Always being the sensible one',
        'Boredom and routine',
        'Something unjust',
        'Recovery itself',
      ],
    },
    {
      kind: 'write',
      title: 'What I want to say',
      text: "If your rebellion could talk, what would it say? It doesn't have to be polite.",
      sample: 'It is my life, and I am not your project.',
    },
    {
      kind: 'choose',
      title: 'Another way to say it',
      text: 'Pick any that give you a spark. The one rule is that nobody gets hurt. If someone might harm you for it, keep your rebellion private.',
      options: [
        'Wear something outrageous',
        'Sing badly on purpose',
        'Have breakfast for dinner',
        'Say no without a reason',
        'Cheer for the wrong team',
        'Make rude art',
        'Sleep at the wrong end of the bed',
        'Join a campaign',
        'Leave a chore undone',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'My act of rebellion',
      text: 'Make one your own. What will you do, and when? Check that you could still grin about it tomorrow.',
      sample: 'Wear the silver boots to Sunday lunch.',
    },
    {
      kind: 'timed',
      title: 'A taste of it now',
      text: 'Pull a face, strut across the room or lie on the floor for no reason. Enjoy having asked nobody.',
      seconds: 30,
    },
  ],
};
