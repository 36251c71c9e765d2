// Reinforcing Change: using reward and shaping to grow a behaviour.
import type { SkillText } from '@/types/skill';

export const reinforcingChange: SkillText = {
  id: 'reinforcing-change',
  title: 'Reinforcing Change',
  icon: 'ribbon-outline',
  summary:
    "What gets rewarded tends to happen again. Catch small steps in the right direction, yours or someone else's.",
  whenToUse:
    "When nagging or self-criticism isn't getting anywhere. It's something you can do openly: honest appreciation, given at the right moment. It isn't for someone who frightens or hurts you. Changing them is not your job.",
  example:
    'Mornings with Mo\'s daughter are all nagging. Today she puts her shoes on unasked. Mo swallows "About time" and says, "Shoes on already! Thank you." He starts looking for the next thing to praise.',
  keywords: [
    'reinforcement',
    'positive reinforcement',
    'shaping',
    'reward',
    'praise',
    'nagging',
    'habits',
    'behaviour change',
    'behavior change',
    'parenting',
    'encourage',
    'extinction',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: "What I'd like more of",
      text: "Name one behaviour, yours or someone else's. Put it as something to do, and not as something to stop.",
      sample: 'My daughter getting herself ready for school.',
    },
    {
      kind: 'write',
      title: 'The first small step',
      text: 'Waiting for the whole thing leaves nothing to reward. What is the smallest move in that direction that you could catch?',
      sample: 'Putting her shoes on without being asked.',
    },
    {
      kind: 'choose',
      title: 'A reward they would want',
      text: 'A reward only counts if the person getting it likes it. What would be welcome?',
      options: [
        'A specific thank-you',
        'A smile or a hug',
        'Time together',
        'A small treat',
        'A break from a chore',
        'A tick on a chart',
      ],
    },
    {
      kind: 'write',
      title: 'Right when it happens',
      text: "Rewards teach best when they come straight away. Write what you'll say or do in that moment, with no criticism added.",
      sample: '"Shoes on already! Thank you." And nothing about her coat.',
    },
    {
      kind: 'choose',
      title: "What I'll stop doing",
      text: "Do you do any of these by accident? If you stop giving in, they may push harder at first, so don't try that with anyone who might hurt you. Never ignore a sign that someone is in danger.",
      options: [
        'Giving in after enough fuss',
        'Noticing only the slips',
        'Criticising a first attempt',
        'Doing it for them',
        'Sulking or punishing',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'The step after that',
      text: 'Once the first step is a habit, reward a slightly bigger one. Building up like this is called shaping. What would come next?',
      sample: 'Packing her bag too.',
    },
  ],
};
