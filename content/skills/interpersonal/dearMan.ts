// DEAR MAN: asking for something. Its written answers, in order, are the words to say.
import type { SkillText } from '@/types/skill';

export const dearMan: SkillText = {
  id: 'dear-man',
  title: 'DEAR MAN',
  icon: 'chatbubble-ellipses-outline',
  summary:
    'Build a script for asking: Describe, Express, Assert, Reinforce, stay Mindful, Appear confident and Negotiate.',
  whenToUse:
    'When you need to make a request, turn one down or be taken seriously, and the result is what matters most. It can improve your chances, though the answer is still theirs.',
  example:
    'Maya tells her partner, "I\'ve walked the dog every morning this month, and I feel worn out. Would you take three mornings? I\'d be much better company." They settle on two.',
  keywords: [
    'DEARMAN',
    'ask for what I want',
    'assertive',
    'request',
    'speak up',
    'difficult conversation',
    'script',
    'objective effectiveness',
    'negotiate',
    'ask for help',
    'conflict',
    'boundaries',
    'say no',
    'ask for a raise',
    'confront someone',
  ],
  cautions: ['AB'],
  isIntro: true,
  answersAreScript: true,
  steps: [
    {
      kind: 'write',
      title: 'Describe',
      text: "Think of the person you want to ask. Write your opening line as you'd say it to them, with only facts that you would both agree on.",
      sample: "I've walked the dog every morning this month.",
    },
    {
      kind: 'write',
      title: 'Express',
      text: 'Tell them how this is for you, since they may not know. Try starting with "I feel", and leave out blame.',
      sample: "I feel worn out, and it's starting to get me down.",
    },
    {
      kind: 'write',
      title: 'Assert',
      text: 'Now say what you want, in one clear sentence. Ask for something specific, or give a plain no. A hint is easy to miss.',
      sample: 'Would you take him out on Mondays, Wednesdays and Fridays?',
    },
    {
      kind: 'write',
      title: 'Reinforce',
      text: 'Tell them what good could come of agreeing, for them or for you both. Offer only what you mean.',
      sample: "I'd really appreciate it, and I'd be better company at breakfast.",
    },
    {
      kind: 'choose',
      title: 'Stay Mindful',
      text: 'They may change the subject or bring up old arguments. Pick a way to stay on track. If you feel unsafe, end the conversation.',
      options: [
        "Calmly repeat what I'm asking",
        'Say, "Let\'s come to that after"',
        'Let a dig go by unanswered',
        'Take a breath, then carry on',
      ],
    },
    {
      kind: 'timed',
      title: 'Appear confident',
      text: 'Say your request aloud, with your head up and your voice unhurried. You can sound steady while feeling nervous.',
      seconds: 45,
    },
    {
      kind: 'write',
      title: 'Negotiate',
      text: "Write what you'll say if they hesitate. You could offer something else that you can live with, or ask for their idea.",
      sample: "If those days are hard, I'm happy to swap. What would work for you?",
    },
  ],
};
