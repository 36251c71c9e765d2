// The safety plan's prompts, and examples to tap.
import type { PlanPart } from '@middlewater/core/safetyPlan';

interface PartWords {
  /** The part's heading in the finished plan. */
  title: string;
  question: string;
  hint: string;
  /** The label of the field. */
  field: string;
  examples: string[];
}

export const planWords: Record<PlanPart, PartWords> = {
  warningSigns: {
    title: 'My warning signs',
    question: 'How does a hard time start for you?',
    hint: 'Think back to the last one. These signs are your cue to open this plan.',
    field: 'A warning sign',
    examples: [
      'I stop answering messages',
      "I can't sleep",
      'I feel like a burden',
      'I feel numb or trapped',
      'I drink or use more',
      "I've just had an argument",
    ],
  },
  byMyself: {
    title: 'What I can do by myself',
    question: "What helps when you're on your own?",
    hint: 'Pick small things that you could still manage at three in the morning.',
    field: 'Something I can do',
    examples: [
      'Breathe out slowly, ten times',
      'Take a shower',
      'Put on a familiar film',
      'Play music that steadies me',
      'Do a puzzle',
      'Wrap up in a blanket',
    ],
  },
  distractions: {
    title: 'People and places that take my mind off it',
    question: 'Who or where takes your mind off it?',
    hint: "This is just company. You wouldn't have to say that anything is wrong.",
    field: 'A person or a place',
    examples: [
      'A busy café',
      'The library',
      'A friend who makes me laugh',
      "A neighbour's kitchen",
      'An online game with friends',
      'My place of worship',
    ],
  },
  people: {
    title: 'People I can ask for help',
    question: 'Who could you ask for help?',
    hint: "Choose people you feel safe with. With a number, they'll be one tap away when you're struggling.",
    field: 'Name',
    examples: ['My partner', 'My best friend', 'Mum', 'Dad', 'My sponsor'],
  },
  professionals: {
    title: 'Professionals I can contact',
    question: 'Which professionals could you call?',
    hint: 'Add an out-of-hours number if you have one. Your crisis line is already in the plan.',
    field: 'Name',
    examples: ['My therapist', 'My doctor', 'Phone coaching', 'Crisis team'],
  },
  surroundings: {
    title: 'Making my surroundings safer',
    question: 'What would make home safer?',
    hint: 'Distance from anything that could hurt you gives an urge time to pass. You might do one of these today.',
    field: 'A way to be safer',
    examples: [
      'Give risky things to someone I trust',
      'Lock risky things away and hand over the key',
      'Keep alcohol and drugs out of my home',
      'Stay the night with someone',
      'Keep away from sites that make it worse',
    ],
  },
  reasons: {
    title: 'My reasons for living',
    question: 'What do you want to stay for?',
    hint: "This part is optional. Small reasons count, and it's okay if none comes to mind today.",
    field: 'A reason',
    examples: [
      'The people I love',
      'My pet',
      'Places I still want to see',
      'Things have eased before',
      'The person I could still become',
    ],
  },
};

export const howToUsePlan =
  "Start at the top. If a step isn't enough, go to the next. If you're in danger, call now.";
