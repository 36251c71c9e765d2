// Clear mind: staying stopped while staying alert to relapse.
import type { SkillText } from '@/types/skill';

export const clearMind: SkillText = {
  id: 'clear-mind',
  title: 'Clear Mind',
  icon: 'glasses-outline',
  summary: 'Find the place between being run by a habit and believing that it can never touch you again.',
  whenToUse:
    'When recovery is going well enough that you are dropping your safeguards, or when the habit has started making your plans for you.',
  example:
    'A year after her last cigarette, Fran thinks she could join the smokers outside, just for the chat. She recognises the "I\'m cured" feeling. She is proud of her year, and catches up with them at lunch instead.',
  keywords: [
    'clear mind',
    'clean mind',
    'addict mind',
    'sober',
    'recovery',
    'relapse prevention',
    'just one',
    'overconfident',
    'addiction',
    'warning signs',
    'craving',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Three places to stand',
      text: 'In what DBT calls addict mind, the habit is in charge. In clean mind, you have stopped and think that the risk is over. In clear mind, you have stopped and you still watch for risk.',
    },
    {
      kind: 'choose',
      title: 'Where I am today',
      text: 'Which sounds most like you this week? These are states that people pass through, not labels.',
      options: [
        'I keep planning the next time',
        'I am over it and need no help',
        'I have stopped and I stay careful',
        'I swing between them',
      ],
    },
    {
      kind: 'choose',
      title: 'Small signs',
      text: 'A slip often starts with choices that look harmless. Have any of these crept in?',
      options: [
        'Skipping support',
        'Thinking I could have just one',
        'Testing myself',
        'Keeping some, just in case',
        'Drifting back to old places',
        'Hiding small things',
        'Running on no sleep',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'What I want to keep',
      text: 'What has stopping given you, or what do you hope it will?',
      sample: 'Mornings. And my daughter rings me again.',
    },
    {
      kind: 'write',
      title: 'One safeguard',
      text: 'Look at the week ahead. Where is the riskiest moment, and what will you do about it?',
      sample: 'The leaving party on Friday. I will bring Dee and go home at nine.',
    },
  ],
};
