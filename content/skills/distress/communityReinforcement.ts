// Community reinforcement: making life without an addictive habit rewarding.
import type { SkillText } from '@/types/skill';

export const communityReinforcement: SkillText = {
  id: 'community-reinforcement',
  title: 'Community Reinforcement',
  icon: 'people-circle-outline',
  summary:
    'Arrange your days and your company so that life without the habit is more rewarding than life with it.',
  whenToUse:
    'When you have stopped or cut down and life feels flat or lonely. Willpower alone is hard going, so it helps to have something to look forward to.',
  example:
    'Dev no longer drinks after work, and finds that he misses the joking around more than the beer. He joins a Tuesday football game, and puts the money he saves towards concert tickets with his cousin.',
  keywords: [
    'reinforcement',
    'rewards',
    'sober friends',
    'bored',
    'lonely',
    'recovery',
    'addiction',
    'support group',
    'new habits',
    'abstinence sampling',
    'empty',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'What the habit gave me',
      text: 'Habits stick because they do something for us. What did yours do?',
      options: [
        'Gave me company',
        'Helped me unwind',
        'Brought excitement',
        'Filled the time',
        'Made me bolder',
        'Dulled pain',
        'Marked the end of the day',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Another way to get it',
      text: 'Take the one you miss most. What else could give you even part of that?',
      sample: 'Company: the Tuesday game, or cooking with my flatmate.',
    },
    {
      kind: 'write',
      title: 'Who is glad when I do well',
      text: 'Name a person or a group that makes it easier to keep away from the habit. If there is nobody yet, where could you look?',
      sample: 'My cousin Ria. Maybe the recovery meeting at the library.',
    },
    {
      kind: 'choose',
      title: 'A trial run',
      text: 'Choose a stretch of time to sample life without the habit. If your body may depend on a substance, plan this with a doctor.',
      options: ['One evening', 'One weekend', 'One week', 'One month', 'I have already stopped'],
    },
    {
      kind: 'write',
      title: 'My reward',
      text: 'Pick a treat to have soon after each stretch without the habit. Make it an extra. Meals, rest and support never have to be earned.',
      sample: 'A cinema ticket on Sunday, with the money I did not spend.',
    },
    {
      kind: 'timed',
      title: 'Put one thing in motion',
      text: 'Send one message, or look up one time and place. Aim to have something in your week before this timer ends.',
      seconds: 120,
    },
  ],
};
