// Myths About Relationships: testing a belief that blocks asking or refusing.
import type { SkillText } from '@/types/skill';

export const interpersonalMyths: SkillText = {
  id: 'interpersonal-myths',
  title: 'Myths About Relationships',
  icon: 'chatbox-outline',
  summary: 'Catch a belief that stops you asking or saying no, and put it to a small test.',
  whenToUse:
    'When you know what you\'d like to say, but a thought such as "I\'d be a burden" or "They should just know" keeps you quiet.',
  example:
    'Yusuf believes that asking for help makes him a nuisance, though he likes it when friends ask him. As a test, he asks a neighbour to help carry a table. She stays for tea.',
  keywords: [
    'interpersonal myths',
    'beliefs',
    'burden',
    'selfish',
    "don't deserve",
    'afraid to ask',
    'they should know',
    'worry thoughts',
    'needy',
    'mind reading',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'The thought that stops me',
      text: 'These beliefs are common, and they can feel like facts. Which has the strongest hold on you?',
      options: [
        'Asking makes me a burden',
        'A good person always says yes',
        "I couldn't bear to hear no",
        "If they cared, they'd just know",
        "If they're upset, I did wrong",
        'I should manage everything alone',
        'My needs count for less',
        "I shouldn't have to ask nicely",
        'A different belief',
      ],
    },
    {
      kind: 'write',
      title: 'What it has cost me',
      text: 'Recall a time you obeyed this belief. What did you miss out on, or put up with?',
      sample: 'I moved flat alone and hurt my back.',
    },
    {
      kind: 'timed',
      title: 'Swap places',
      text: 'Picture someone you love telling you that they live by this belief. Notice what you want to say to them.',
      seconds: 30,
    },
    {
      kind: 'write',
      title: 'My answer to it',
      text: 'Now write that reply to yourself.',
      sample: "People often like being asked. If they can't help, they can tell me.",
    },
    {
      kind: 'write',
      title: 'A small test',
      text: 'Plan one low-risk way to act against the belief this week, with someone who is usually kind. Then you can see what really happens.',
      sample: 'Ask Carol next door to help me carry the table upstairs.',
    },
  ],
};
