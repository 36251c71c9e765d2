// Opposite Action: the general method, for any emotion.
import type { SkillText } from '@/types/skill';

export const oppositeAction: SkillText = {
  id: 'opposite-action',
  title: 'Opposite Action',
  icon: 'swap-horizontal-outline',
  summary:
    "When a feeling's urge would not help you, do the reverse with your whole self. The feeling may follow.",
  whenToUse:
    "When an emotion doesn't fit the facts, or it fits but following it would make things worse. You change what you do; you don't have to pretend the feeling isn't there.",
  example:
    "Sam feels jealous and wants to check his partner's phone, though she has given him no cause. He leaves it where it is, loosens his shoulders and asks warmly about her night.",
  keywords: [
    'OA',
    'act opposite',
    'do the opposite',
    'change a feeling',
    'urge',
    'jealous',
    'envy',
    'guilt',
    'disgust',
    'miss my ex',
    'all the way',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'The feeling to turn down',
      text: "Which feeling would you like less of? It's your choice, and nobody else's.",
      options: [
        'Fear',
        'Anger',
        'Sadness',
        'Shame',
        'Guilt',
        'Jealousy',
        'Envy',
        'Disgust',
        "Love that isn't good for me",
      ],
    },
    {
      kind: 'write',
      title: 'Its urge',
      text: 'If this feeling were in charge, what would you do or say next? If the answer is to hurt yourself or someone else, tap "I\'m struggling" first.',
      sample: "Look through her messages while she's in the shower.",
    },
    {
      kind: 'choose',
      title: 'Why go against it',
      text: 'Check that this is the right skill. If the feeling is warning you of real danger, stop here and listen to it.',
      options: [
        "It doesn't fit the facts",
        "It's stronger than the facts call for",
        "It fits, but the urge won't help",
        'It fits, and I need to listen to it',
      ],
    },
    {
      kind: 'choose',
      title: 'The other direction',
      text: 'Each line has an urge, then its opposite. Pick the one closest to yours.',
      options: [
        'Avoid it: move towards it',
        'Attack: step back and be kind',
        'Withdraw: get active',
        'Hide: let someone safe see me',
        'Over-apologise: hold back the sorry',
        'Check up on them: give them room',
        'Resent their luck: count what I have',
        'Shrink away: come a little closer',
        'Chase them: keep my distance',
      ],
    },
    {
      kind: 'write',
      title: 'My opposite',
      text: 'Make that one small, safe action that you could start now.',
      sample: 'Leave the phone alone and ask how her evening went.',
    },
    {
      kind: 'timed',
      title: 'Do it all the way',
      text: 'Start your action. Bring your face, posture, voice and thoughts along too. It tends to do less if you are arguing with it inside.',
      seconds: 120,
    },
    {
      kind: 'read',
      title: 'Go again',
      text: "When the urge comes back, repeat your opposite. Feelings often lag behind actions, so little change after one try doesn't mean you did it wrong.",
    },
  ],
};
