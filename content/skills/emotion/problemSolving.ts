// Problem Solving: changing the situation behind an emotion that fits the facts.
import type { SkillText } from '@/types/skill';

export const problemSolving: SkillText = {
  id: 'problem-solving',
  title: 'Problem Solving',
  icon: 'construct-outline',
  summary:
    'When the feeling fits and the situation is the trouble, work out one practical change and try it.',
  whenToUse:
    'When you have checked the facts, the problem is real, and at least part of it is within your reach.',
  example:
    "Femi can't cover this month's energy bill, so his worry makes sense. He lists five ideas, picks asking for a payment plan, and rings on his lunch break.",
  keywords: [
    'solve',
    'fix it',
    'brainstorm',
    'options',
    'plan',
    'stuck',
    'money worries',
    'practical',
    'decision',
    'real problem',
    'debt',
    'bills',
    "don't know what to do",
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The problem, in facts',
      text: 'Describe one problem, using only what you know to be true. If there are several, take the most pressing.',
      sample: 'The energy bill is due on Friday and I have half of it.',
    },
    {
      kind: 'write',
      title: 'What better looks like',
      text: 'What would need to happen for you to feel a bit easier? Keep it small enough to be possible.',
      sample: 'An agreed way to pay, before Friday.',
    },
    {
      kind: 'write',
      title: 'Every idea I can think of',
      text: 'List as many ideas as you can, silly ones too. Don\'t weigh them up yet. Asking for help counts as an idea. If harming yourself comes to mind as a way out, tap "I\'m struggling".',
      sample: 'Payment plan. Extra shift. Borrow from Ada. Sell the bike. Free debt advice.',
    },
    {
      kind: 'write',
      title: 'My best two',
      text: 'Take the two most promising ideas. Note one thing for and one against each.',
      sample: "Payment plan: spreads the cost, awkward call. Ada: quick, but I'd owe her.",
    },
    {
      kind: 'write',
      title: "What I'll do first",
      text: "Choose one, even if it isn't perfect. Write its very first step and when you'll take it.",
      sample: "Payment plan. Find my account number now, and ring at one o'clock.",
    },
    {
      kind: 'timed',
      title: 'Make a start',
      text: 'Do any part that can be done from here. You might look up a number, draft a message or set a reminder.',
      seconds: 120,
    },
    {
      kind: 'choose',
      title: "When I'll look again",
      text: 'Pick a time to see how it went. First tries often need adjusting, and you still have your second idea.',
      options: ['Tonight', 'Tomorrow', 'In three days', 'In a week'],
    },
  ],
};
