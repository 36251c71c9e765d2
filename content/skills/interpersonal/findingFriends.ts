// Finding Friends: using nearness, shared interests and small signs of liking.
import type { SkillText } from '@/types/skill';

export const findingFriends: SkillText = {
  id: 'finding-friends',
  title: 'Finding Friends',
  icon: 'people-outline',
  summary:
    'Friendship tends to grow from seeing the same people often. Find a place to turn up, and make one small move.',
  whenToUse:
    "When you're lonely, new somewhere or starting again after losing touch. It is usually slow, and slow doesn't mean that something is wrong with you.",
  example:
    "New in town, Ola helps at the community garden each Saturday. For three weeks she only says hello. In the fourth, she asks the woman with the tomatoes if she'd like a coffee.",
  keywords: [
    'lonely',
    'loneliness',
    'no friends',
    'make friends',
    'meet people',
    'isolated',
    'new city',
    'alone',
    'getting people to like you',
    'small talk',
    'reconnect',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I could share',
      text: 'We often warm to people who like what we like. List a few things you enjoy or care about.',
      sample: 'Growing things, crime novels, dogs.',
    },
    {
      kind: 'choose',
      title: "Where I'd see the same faces",
      text: 'Pick somewhere you could be most weeks. Turning up often tends to count for more than being impressive.',
      options: [
        'A class or club',
        'Volunteering',
        'Work or college breaks',
        'A team or walking group',
        'A faith community',
        'A support group',
        'My own street',
        'An online hobby group',
      ],
    },
    {
      kind: 'write',
      title: 'An easy opener',
      text: "Write a question about the place or the thing you're both doing. Ordinary is fine.",
      sample: "Those look healthy. What's your secret?",
    },
    {
      kind: 'write',
      title: 'A little about me',
      text: 'Have something small to offer back. Try to share about as much as they do, and let deeper things come with time.',
      sample: "I've only just moved here. So far I've killed two basil plants.",
    },
    {
      kind: 'choose',
      title: "How I'll show I like them",
      text: "People often can't tell that we like them. Choose one honest, low-key way to let it show.",
      options: [
        'Use their name',
        'Ask about what they said last time',
        'Give one true compliment',
        'Say it was good to see them',
        'Suggest a coffee or a walk',
      ],
    },
    {
      kind: 'timed',
      title: 'Find out when to go',
      text: "Look up when you could next go, or send a hello to someone you'd like to know better. If you met online, meet somewhere public at first.",
      seconds: 120,
    },
  ],
};
