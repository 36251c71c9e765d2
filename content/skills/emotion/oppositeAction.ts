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
    "A month after the break-up, Sam keeps opening his ex's photos, and each look sets him back. He mutes her posts, boxes up the keepsakes and turns his mind to an evening with friends.",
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
    'jealousy',
    'want to text my ex',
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
      sample: 'Scroll through her photos again, then message her.',
    },
    {
      kind: 'choose',
      title: 'Why go against it',
      text: 'Check that this is the right skill. If the feeling is warning you of real danger, stop here and listen to it. If you feel guilty about harm you did, a repair may fit better.',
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
      text: "Each line has an urge, then its opposite. Pick the one closest to yours. Never use this to put up with touch or treatment that you don't want.",
      options: [
        'Avoid it: move towards it',
        'Attack: step back and be kind',
        'Withdraw: get active',
        'Hide: let someone safe see me',
        'Over-apologise: hold back the sorry',
        'Check up on them: give them room',
        'Resent their luck: count what I have',
        'Recoil from a harmless thing: go nearer',
        'Chase them: keep my distance',
      ],
    },
    {
      kind: 'write',
      title: 'My opposite',
      text: 'Make that one small, safe action that you could start now.',
      sample: 'Mute her posts and put the keepsakes in a box.',
    },
    {
      kind: 'timed',
      title: 'Do it all the way',
      text: 'Start your action. Bring your face, posture, voice and thoughts along too. It tends to help less if you only go through the motions.',
      seconds: 120,
    },
    {
      kind: 'read',
      title: 'Go again',
      text: "When the urge comes back, repeat your opposite. Feelings often lag behind actions, so little change after one try doesn't mean you did it wrong.",
    },
  ],
};
