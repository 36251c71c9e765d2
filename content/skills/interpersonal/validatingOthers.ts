// Validating Others: the six levels of validation, applied to one person.
import type { SkillText } from '@/types/skill';

export const validatingOthers: SkillText = {
  id: 'validating-others',
  title: 'Validating Others',
  icon: 'ear-outline',
  summary: "Show someone that their feelings make sense to you. You don't have to agree, or fix anything.",
  whenToUse:
    'When someone is upset, keeps repeating themselves or bristles at your advice. Look for the part that is true or understandable, and validate only that.',
  example:
    'Jade\'s son slams his bag down: he wasn\'t picked for the team. She holds back "There\'s always next year" and says, "You trained all summer. That really hurts." He sits down.',
  keywords: [
    'validation',
    'levels of validation',
    'empathy',
    'listen',
    'comfort someone',
    'support a friend',
    'what to say',
    "they're upset",
    'understand',
    'stop fixing',
    'help a friend',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Give your attention',
      text: "Think of someone who is having a hard time. Pick a way to show them that you're really there.",
      options: [
        'Put my phone away',
        "Stop what I'm doing",
        'Turn towards them',
        'Sit beside them',
        'Let them finish',
      ],
    },
    {
      kind: 'write',
      title: 'Say it back',
      text: 'Sum up what they told you, so that they could answer, "Yes, that\'s it." Keep your own opinion out for now.',
      sample: "So the list went up, and your name wasn't on it.",
    },
    {
      kind: 'write',
      title: 'Notice the unsaid',
      text: 'What do their face and voice suggest? Put your guess as a question, and let them correct you.',
      sample: 'I wonder if it was embarrassing too, with everyone there?',
    },
    {
      kind: 'write',
      title: 'Link it to their story',
      text: "Think of what they've been through, lately or long ago. Why might this hit them especially hard?",
      sample: 'After training all summer, no wonder it hurts this much.',
    },
    {
      kind: 'write',
      title: 'Find what anyone would feel',
      text: 'Tell them which part of their reaction fits what happened. You can do this without approving of everything they did.',
      sample: 'Anyone would be upset to miss out on something they care about.',
    },
    {
      kind: 'choose',
      title: 'Meet them as an equal',
      text: 'Treat them as a capable person in a painful spot. What could you do next that neither lectures nor takes over? If you fear for their life, call a crisis line or emergency services.',
      options: [
        'Ask, "Ideas, or just company?"',
        'Say honestly how it touches me',
        'Offer one practical thing',
        'Stay with them quietly',
      ],
    },
    {
      kind: 'timed',
      title: 'Say it and stop',
      text: 'Try one of your lines aloud. If "but" or "at least" wants to follow, let the sentence end without it.',
      seconds: 30,
    },
  ],
};
