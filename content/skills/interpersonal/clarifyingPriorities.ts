// Clarifying Priorities: ranking the result, the relationship and self-respect.
import type { SkillText } from '@/types/skill';

export const clarifyingPriorities: SkillText = {
  id: 'clarifying-priorities',
  title: 'Clarifying Priorities',
  icon: 'podium-outline',
  summary:
    'Before a hard talk, decide what matters most this time: the result, the relationship or your self-respect.',
  whenToUse:
    'When you want several things from one conversation, or often come away having won the point and lost something else.',
  example:
    "Anil's friend owes him money. He wants it back, wants to stay friends and doesn't want to beg. With rent due on Monday, he decides that the money comes first this time.",
  keywords: [
    'goals',
    'priorities',
    'what do I want',
    'objective',
    'relationship',
    'self-respect',
    'before a conversation',
    'torn',
    'clarifying goals',
    'pick my battles',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The result I want',
      text: 'What exactly would you like the other person to do, stop or agree to?',
      sample: "I'd like him to pay me back by Sunday.",
    },
    {
      kind: 'write',
      title: 'The relationship I want',
      text: 'When the talk is over, how do you hope things will stand between you?',
      sample: 'Still easy with each other, and still on for football.',
    },
    {
      kind: 'write',
      title: 'The person I want to be',
      text: 'Whatever they answer, what way of behaving would leave you at peace with yourself?',
      sample: 'Asking directly, with no begging and no digs.',
    },
    {
      kind: 'timed',
      title: 'Look back from next month',
      text: 'Imagine that only one of those three went well. Try each in turn. Which would you most mind losing?',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'What comes first',
      text: "Pick the one to protect if you can't have all three. Beside it is the skill to practise next. Another day, you might choose differently.",
      options: ['The result: DEAR MAN', 'The relationship: GIVE', 'My self-respect: FAST'],
    },
    {
      kind: 'write',
      title: 'Where I can bend',
      text: 'With that settled, what could you be flexible about?',
      sample: 'I can put up with an awkward evening, and two payments would be fine.',
    },
  ],
};
