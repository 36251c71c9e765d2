// Reinforcing Change: using reward and shaping to grow a behaviour.
import type { SkillText } from '@/types/skill';

export const reinforcingChange: SkillText = {
  id: 'reinforcing-change',
  title: 'Reinforcing Change',
  icon: 'ribbon-outline',
  summary:
    'What gets rewarded tends to happen again. Notice small steps the right way, in others or yourself.',
  whenToUse:
    "When nagging or self-criticism isn't getting anywhere. It's something you can do openly: honest appreciation, given at the right moment.",
  example:
    'Mo\'s son finally carries one plate to the kitchen. Mo swallows "About time" and says, "Thanks, that helps." Over the next few weeks, more plates follow.',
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
      sample: 'My son clearing the table after dinner.',
    },
    {
      kind: 'write',
      title: 'The first small step',
      text: 'Waiting for the whole thing leaves nothing to reward. What is the smallest move in that direction that you could catch?',
      sample: 'Taking his own plate to the kitchen.',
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
      sample: '"Thanks, that helps." And nothing about the other plates.',
    },
    {
      kind: 'choose',
      title: "What I'll stop doing",
      text: 'We can work against a change by accident. Do you do any of these? If you stop giving in, expect more pushing for a while. Never ignore a sign that someone is unsafe.',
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
      sample: 'Bringing the glasses out too.',
    },
  ],
};
