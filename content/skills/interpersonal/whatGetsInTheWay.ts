// What Gets in the Way: finding what blocked a conversation, and the remedy that matches.
import type { SkillText } from '@/types/skill';

export const whatGetsInTheWay: SkillText = {
  id: 'what-gets-in-the-way',
  title: 'What Gets in the Way',
  icon: 'trail-sign-outline',
  summary:
    'When a conversation goes wrong or never happens, work out what blocked it. Different blocks need different help.',
  whenToUse:
    "After a talk that didn't go as you hoped, or when you keep putting one off. Sometimes the block is the situation, and no amount of skill would have moved it.",
  example:
    "Erin meant to ask for fewer hours and came out having agreed to more. She had the words, but panic wiped them. Next time she'll breathe first and take a note in with her.",
  keywords: [
    'troubleshooting',
    'barriers',
    'obstacles',
    'went badly',
    'froze',
    'tongue-tied',
    "they won't listen",
    'communication',
    'gave in',
    'avoid conflict',
    "can't speak up",
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I hoped, and what happened',
      text: 'Pick one conversation. Write what you wanted from it and how it turned out.',
      sample: 'I wanted to drop Fridays. I ended up taking an extra shift.',
    },
    {
      kind: 'choose',
      title: 'Blocks on the inside',
      text: 'Look at your side with curiosity. Did any of these play a part?',
      options: [
        "I didn't know how to say it",
        "I wasn't sure what I wanted",
        'My feelings took over',
        'I just wanted it over with',
        "I feared what they'd think",
        'I felt I had no right',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'Blocks on the outside',
      text: "Now look at what wasn't up to you. Were any of these there?",
      options: [
        'They have more power',
        "They couldn't give it",
        'The timing was bad',
        'They felt threatened',
        'They make me pay for speaking up',
        'Nothing like that',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'What might help',
      text: 'Find your biggest block and the help beside it. If someone punishes or frightens you for speaking up, go straight to getting support.',
      options: [
        'No words: script it with DEAR MAN',
        'Unsure: clarify my priorities',
        'Big feelings: calm my body first',
        'Wanting it over: recall my real goal',
        'Worries: check the facts',
        'Bad timing: pick another moment',
        'Their power: get support',
        "They can't give it: ask elsewhere",
      ],
    },
    {
      kind: 'write',
      title: 'Next time',
      text: "Write one thing that you'll do differently, before or during the talk.",
      sample: 'Breathe slowly outside her office, and bring my request on a card.',
    },
  ],
};
