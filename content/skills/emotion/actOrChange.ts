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
    "A neighbour's van blocks Noor's car in again. Her anger fits, but a rude note on his windscreen would start a feud. She lets the urge go by and plans a word with him.",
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
      text: 'Write what you feel and what it is telling you to do. If the urge is to hurt yourself or anyone else, stop here and tap "I\'m struggling".',
      sample: 'Anger. It wants me to leave a note calling him selfish.',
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
      text: "Yes to both? You might act on the feeling or solve the problem. If not, you might do the opposite of the urge, and tackle any real problem later. If you're in danger, get safe first.",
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
      sample: 'Take the bus today, then knock this evening and ask him to leave a gap.',
    },
  ],
};
