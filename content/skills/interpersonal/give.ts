// GIVE: looking after the relationship during a conversation.
import type { SkillText } from '@/types/skill';

export const give: SkillText = {
  id: 'give',
  title: 'GIVE',
  icon: 'heart-outline',
  summary:
    'Look after the relationship while you talk: be Gentle, act Interested, Validate and use an Easy manner.',
  whenToUse:
    'When you have something tricky to discuss with a person you care about, and want to be on good terms afterwards.',
  example:
    'Leo has to tell his dad he won\'t be home for the holiday. He listens to the disappointment without cutting in, then says, "You were looking forward to it. Of course it\'s a blow."',
  keywords: [
    'relationship effectiveness',
    'gentle',
    'interested',
    'validate',
    'easy manner',
    'arguing',
    'fight',
    'partner',
    'keep the peace',
    'be kind',
    'stay close',
    'argument',
    'boyfriend',
    'girlfriend',
    'husband',
    'wife',
  ],
  cautions: ['AB'],
  isIntro: true,
  steps: [
    {
      kind: 'write',
      title: "Who it's with",
      text: 'Who will you be talking to, and how would you like them to feel about you afterwards?',
      sample: "Dad. I'd like him to know he still matters to me.",
    },
    {
      kind: 'choose',
      title: 'Be Gentle',
      text: 'Most of us have a sharp habit that comes out under strain. Which will you try to leave out this time?',
      options: [
        'Raising my voice',
        'Sarcasm',
        '"You always" or "you never"',
        'Name-calling',
        'Threats',
        'Guilt trips',
        'Eye-rolling or sighing',
        'Storming off',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Act Interested',
      text: 'Write a question that invites their side. When you ask it, let them get to the end of their answer.',
      sample: "What were you most hoping we'd do together?",
    },
    {
      kind: 'write',
      title: 'Validate',
      text: 'To validate is to show that their feelings make sense to you. Write a line that does so. You can say it and still disagree.',
      sample: "You've been planning this for weeks. I can see why you're disappointed.",
    },
    {
      kind: 'choose',
      title: 'Use an Easy manner',
      text: 'Pick something that could make the talk feel lighter for you both.',
      options: [
        'Start with something warm',
        'Talk while we walk',
        'Make us some tea first',
        'Smile when I mean it',
        'A little kind humour',
        'Wait until neither of us is rushed',
      ],
    },
    {
      kind: 'timed',
      title: 'Hear your tone',
      text: 'Remember something you like about this person. With that in mind, say your question aloud and listen to how it sounds.',
      seconds: 30,
    },
  ],
};
