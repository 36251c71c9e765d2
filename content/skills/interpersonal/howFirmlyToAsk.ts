// How Firmly to Ask: ten factors that set the intensity of a request, also known as the Dime Game.
import type { SkillText } from '@/types/skill';

export const howFirmlyToAsk: SkillText = {
  id: 'how-firmly-to-ask',
  title: 'How Firmly to Ask',
  icon: 'speedometer-outline',
  summary: 'Hint, ask or insist? Count up ten things about your situation to find how hard to press.',
  whenToUse:
    "When you can't tell whether a request is reasonable, or you tend to ask too softly or too hard. DBT groups often call this the Dime Game.",
  example:
    "Cleo's pay has been short for two months, and she has only hinted to her manager. She counts nine points out of ten in her favour, so she asks for a date and doesn't drop it.",
  keywords: [
    'dime game',
    'intensity',
    'asking',
    'am I asking too much',
    'reasonable',
    'pushy',
    'insist',
    'favour',
    'favor',
    'needy',
    'factors to consider',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'My request',
      text: 'Who do you want to ask, and for what? If you need help to stay safe, or you need medical care, skip the counting. Ask now, and keep asking.',
      sample: "My manager, to pay the overtime I'm owed.",
    },
    {
      kind: 'choose',
      title: 'About the request',
      text: 'Pick each one that is true. Every pick is one point.',
      options: [
        'They are able to do it',
        'The result matters a lot to me',
        "It's their duty, or my right",
        'I know my facts and what I want',
        'This is a good time to ask',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'About the two of us',
      text: 'Here are five more. Add a point for each one that holds.',
      options: [
        "It's a fitting thing to ask of them",
        'I have a say in what they do',
        'I give at least as much as I ask',
        'Asking would help my self-respect',
        'Silence would cause trouble later',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'How firm to be',
      text: "Add up your picks from both lists and find the total here. It's a rough guide: move up or down if one point matters far more than the rest.",
      options: [
        '0 to 2: hold off, or only hint',
        '3 or 4: ask lightly, accept a no',
        '5 or 6: ask plainly, accept a no',
        '7 or 8: ask firmly, make my case',
        '9 or 10: stay firm, keep asking',
      ],
    },
    {
      kind: 'write',
      title: 'My words at that strength',
      text: "Write your request to match. Firm means clear and steady, never threatening. When it's about touch, sex or being together, their no is final, whatever your score.",
      sample: "I'm owed twelve hours of overtime. I need it in this month's pay. Can you confirm that today?",
    },
    {
      kind: 'timed',
      title: 'Listen back',
      text: 'Read it out as though someone were asking you. If it sounds softer or harder than you meant, go back and adjust it.',
      seconds: 20,
    },
  ],
};
