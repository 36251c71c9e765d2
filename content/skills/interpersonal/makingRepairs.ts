// Making Repairs: an apology with amends. Its written answers are the words to say.
import type { SkillText } from '@/types/skill';

export const makingRepairs: SkillText = {
  id: 'making-repairs',
  title: 'Making Repairs',
  icon: 'bandage-outline',
  summary: "When you've hurt someone, own your part, offer to put it right and then ease up on yourself.",
  whenToUse:
    "When you did something that goes against your values and it cost another person. You don't owe a repair for having needs, or for how someone else chose to treat you.",
  example:
    'Gus made a joke about his friend\'s job in front of everyone. Next day he says so, apologises without a "but", and offers to tell the others that he was out of line.',
  keywords: [
    'apologise',
    'apologize',
    'apology',
    'say sorry',
    'make amends',
    'guilt',
    'I messed up',
    'after a fight',
    'forgive me',
    'make up',
    'hurt someone',
    'repair',
    'guilty',
    'regret',
  ],
  cautions: ['AB'],
  isIntro: false,
  answersAreScript: true,
  steps: [
    {
      kind: 'breathing',
      title: 'Steady yourself',
      text: "Facing this can bring up shame. As you breathe, keep to the one thing you did. It is something to mend, and it isn't the whole of you.",
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'write',
      title: 'Name what you did',
      text: 'Write your apology as you would say it to them. Be specific, keep to your own part, and stop before any "but".',
      sample: "I'm sorry I made fun of your job in front of everyone.",
    },
    {
      kind: 'write',
      title: 'Show you see the cost',
      text: "Tell them how you think it affected them. Keep the focus on them, so they don't end up having to comfort you.",
      sample: "You've worked hard for it, and I think I embarrassed you.",
    },
    {
      kind: 'write',
      title: 'Offer to put it right',
      text: 'Offer something that matches the harm, or ask them what would help.',
      sample: "I'd like to tell the others I was out of line, if that's okay with you.",
    },
    {
      kind: 'write',
      title: 'Say what will change',
      text: "Tell them one thing you'll do differently. Make it a promise small enough to keep.",
      sample: "I won't use your work for a laugh again.",
    },
    {
      kind: 'choose',
      title: "How I'll reach them",
      text: "Choose a way that leaves them free to answer in their own time. If they've asked for no contact, respecting that is the repair.",
      options: [
        'In person',
        'A call',
        'A message or letter',
        'Ask first if they want to talk',
        'Keep it unsent and change what I do',
      ],
    },
    {
      kind: 'read',
      title: 'Then put it down',
      text: "Once you've done your part, let them take the time they need. They may not be ready to forgive. You don't need to suffer to make it right. If you feel an urge to punish yourself, tap \"I'm struggling\".",
    },
  ],
};
