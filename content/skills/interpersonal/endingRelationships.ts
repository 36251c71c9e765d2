// Ending Relationships: deciding calmly, putting safety first and being clear.
import type { SkillText } from '@/types/skill';

export const endingRelationships: SkillText = {
  id: 'ending-relationships',
  title: 'Ending Relationships',
  icon: 'exit-outline',
  summary: 'Think through whether a relationship needs to end, and how to leave it clearly and safely.',
  whenToUse:
    'When a friendship or partnership keeps harming you, or blocks the life you want. Unless you are in danger, try to decide on a calm day and not in the middle of an argument.',
  example:
    "Nia has twice asked an old friend to stop putting her down, and nothing has changed. After a quiet week's thought she tells him she's stepping away, then spends the evening with her cousin.",
  keywords: [
    'break up',
    'breakup',
    'leave',
    'toxic',
    'end a friendship',
    'divorce',
    'should I stay',
    'cut off',
    'no contact',
    'abuse',
    'unhealthy relationship',
    'walk away',
    'abusive',
    'domestic violence',
    'controlling',
    'scared of my partner',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Are you safe?',
      text: "If this person scares, controls or hurts you, leaving can be a risky time. Before you tell them anything, make a plan with a domestic abuse helpline, from a phone they can't check. In danger now? Call emergency services.",
    },
    {
      kind: 'write',
      title: 'What staying costs',
      text: 'What does this relationship take from your health, your self-respect or the rest of your life? Your answers are saved. If this person might look at your phone, think them through without typing or picking anything.',
      sample: "I feel small for days after I see him, and I've stopped sharing good news.",
    },
    {
      kind: 'write',
      title: 'What leaving costs',
      text: 'Write what you would lose or miss as well. You can love someone and still need to go.',
      sample: 'Fifteen years of shared jokes. It would be awkward with our other friends.',
    },
    {
      kind: 'timed',
      title: 'A year each way',
      text: 'Imagine an ordinary day next year, with things between you just as they are. Then imagine that day with the relationship over. Notice what the calmest part of you says.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'Where I stand today',
      text: "You don't have to be certain. If you aren't ending it, or it isn't safe to say so, you can leave the next step empty.",
      options: [
        'I want to end it',
        'I want more distance',
        'I want to try mending it first',
        'I need more time',
        'I need a safety plan first',
      ],
    },
    {
      kind: 'write',
      title: 'What I would say',
      text: "Only if it's safe: write a few words that are kind, honest and clearly final. You don't need to list their faults, win their agreement or say it in person.",
      sample: "I've thought about this a lot, and I'm ending our friendship. I wish you well.",
    },
    {
      kind: 'write',
      title: 'Who will be there for me',
      text: 'Grief and doubt can follow even a sound decision. Who or what could you turn to, whichever way you go?',
      sample: "My cousin Bree. If I want to text him, I'll text her first.",
    },
  ],
};
