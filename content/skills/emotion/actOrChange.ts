// Act on It or Change It?: deciding between Problem Solving and Opposite Action.
import type { SkillText } from '@/types/skill';

export const actOrChange: SkillText = {
  id: 'act-or-change',
  title: 'Act on It or Change It?',
  icon: 'git-branch-outline',
  summary: 'Two questions help you decide whether to follow a feeling, solve the problem or do the opposite.',
  whenToUse:
    "When a feeling is pushing you to do something and you aren't sure whether to trust it, or which skill to reach for.",
  example:
    "A colleague takes credit for Noor's work. Her anger fits, but a furious reply to the whole team would backfire. She lets the urge go by and plans a private word.",
  keywords: [
    'decision tree',
    'flowchart',
    'which skill',
    'should I act',
    'justified',
    'effective',
    'opposite action or problem solving',
    'trust my feelings',
    'decide',
    'what do I do',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The feeling and its urge',
      text: 'Write what you feel and what it is telling you to do. If the urge is to hurt yourself or anyone else, tap "I\'m struggling" for support now.',
      sample: 'Anger. It wants me to reply to everyone and call him a liar.',
    },
    {
      kind: 'choose',
      title: 'Do the facts back it up?',
      text: 'First question. Going by what you know for sure, does this feeling match what happened?',
      options: [
        'Yes, it matches',
        "Partly, but it's too strong",
        'No, it rests on a guess',
        "I don't know yet",
      ],
    },
    {
      kind: 'timed',
      title: 'Play it forward',
      text: 'Imagine it is tomorrow and you did what the feeling wanted. Notice how things stand with the people and goals you care about.',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'Would acting on it help?',
      text: 'Second question. A feeling can be right while its urge is unhelpful. Would following this urge make things better?',
      options: ['Yes, probably', 'Only for a moment', 'No, it would make things worse'],
    },
    {
      kind: 'choose',
      title: 'My way forward',
      text: "If you said yes to both, you might act on the feeling or solve the problem. If not, you might do the opposite of the urge. If you're unsure, check the facts first.",
      options: [
        'Act on it with care',
        'Solve the problem',
        'Do the opposite of the urge',
        'Check the facts first',
        'Let the feeling be for now',
      ],
    },
    {
      kind: 'write',
      title: 'My first move',
      text: 'Turn your choice into one thing you can do today.',
      sample: 'Close my email, walk round the block, then ask him for five minutes.',
    },
  ],
};
