// Pros and cons of acting on an urge and of resisting it, answered by tapping.
import type { SkillText } from '@/types/skill';

export const prosAndCons: SkillText = {
  id: 'pros-and-cons',
  title: 'Pros and Cons',
  icon: 'git-compare-outline',
  summary:
    'An urge only tells you about the next few minutes. Look at both sides of acting on it, and of resisting.',
  whenToUse:
    "When part of you wants to do something harmful and part of you doesn't. It also helps to do this on a calm day, so that your answers are there to read later.",
  example:
    'Chris wants to quit therapy by text after a painful session. Quitting would bring relief tonight, but cost him his main support. Staying means an awkward talk. He holds off until the next session.',
  keywords: [
    'pros and cons',
    'urge',
    'tempted',
    'craving',
    'give in',
    'should i',
    'decide',
    'relapse',
    'self-harm',
    'quit therapy',
    'crisis',
    'consequences',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Name the urge',
      text: 'What kind of urge is it? If it is to end your life or to hurt someone else, don\'t weigh it up. Tap "I\'m struggling" and call now.',
      options: [
        'An urge to hurt myself',
        'A craving for alcohol or drugs',
        'An urge to say something cruel',
        'An urge to quit what helps me',
        'An eating disorder urge',
        'An urge to spend or gamble',
        'Something else',
      ],
    },
    {
      kind: 'choose',
      title: 'What the urge promises',
      text: 'Urges pull because they promise something that you need. The need is real, and there are other ways to meet it. What is this one promising?',
      options: [
        'Quick relief',
        'A change in how I feel',

        'A sense of control',
        'Being understood',
        "I can't tell",
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'What acting would cost',
      text: 'Think of tomorrow morning. What might acting on it leave you with?',
      options: [
        'The same problem, still there',
        'Regret',
        'Harm to my body',
        'Damage to a relationship',
        'A stronger urge next time',
        'Lost money, work or time',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'What is hard about resisting',
      text: "Holding off isn't easy either. What would be hard about it?",
      options: [
        'The feeling stays for a while',
        'It takes energy',
        'The urge may keep nagging',
        'I may have to ask for help',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'What resisting could give',
      text: 'Now picture getting through today without acting on it. What might you have?',
      options: [
        'No new harm to me',
        'Nothing new to repair',
        'Some self-respect',
        'Proof that I can outlast an urge',

        'A step towards the life I want',
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Ask what lasts',
      text: 'Think over what you picked. Which things would be gone in an hour? Which would still matter next week?',
      seconds: 20,
    },
    {
      kind: 'choose',
      title: 'The next ten minutes',
      text: 'What could help you hold off for ten minutes, and then ten more? If the urge is winning, tap "I\'m struggling" to call a crisis line.',
      options: [
        "I'll move to a safer spot",
        "I'll go where other people are",
        "I'll tell someone about the urge",

        "I'll keep my hands busy",
      ],
    },
  ],
};
