// Saying No: turning a request down and holding to it. Its written answers are the words to say.
import type { SkillText } from '@/types/skill';

export const sayingNo: SkillText = {
  id: 'saying-no',
  title: 'Saying No',
  icon: 'hand-left-outline',
  summary: 'Turn something down kindly and clearly, and have a line ready in case they push.',
  whenToUse:
    'When a yes is about to slip out and you know you\'ll resent it. If you\'re put on the spot, "Let me get back to you" buys time to think.',
  example:
    'Asked to cover a third Saturday in a row, Ben says, "I know you\'re short of people. I can\'t do this one." He feels guilty for an hour and has his weekend.',
  keywords: [
    'say no',
    'refuse',
    'decline',
    'boundaries',
    'people pleasing',
    'turn down',
    "can't say no",
    'pressured',
    'guilty',
    'overcommitted',
    'pushover',
    'how to say no',
    "don't want to",
  ],
  cautions: ['AB'],
  isIntro: false,
  answersAreScript: true,
  steps: [
    {
      kind: 'choose',
      title: 'What a yes would cost',
      text: "Think of the thing you've been asked to do. What would agreeing take from you? Not wanting to is a reason too.",
      options: [
        'Time',
        'Rest',
        'Money',
        'Another promise I made',
        'My health or recovery',
        'My self-respect',
        "I just don't want to",
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Show you heard',
      text: "Write a first line, as you'd say it to them, that shows you understand why they're asking. If it's about your body, alcohol or drugs, you can skip this. \"No\" is enough.",
      sample: "I know you're short of people this weekend.",
    },
    {
      kind: 'write',
      title: 'Say the no',
      text: 'Write your no in one short sentence. Leave out "maybe" and long reasons, which can sound like an opening.',
      sample: "I can't work this Saturday.",
    },
    {
      kind: 'write',
      title: 'Offer, if you want to',
      text: "Is there something you would gladly do in its place? Write it as you'd say it, or leave this empty.",
      sample: 'I could stay an extra hour on Thursday, if that helps.',
    },
    {
      kind: 'write',
      title: 'If they push',
      text: "Write one calm line that you can repeat as often as you need. You don't owe a new reason each time.",
      sample: "I do understand, and it's still a no.",
    },
    {
      kind: 'timed',
      title: 'Leave the silence',
      text: "Say your no out loud, then stay quiet until the timer ends. This pause is where many of us take it back. Guilt may show up even when you've done nothing wrong.",
      seconds: 20,
    },
  ],
};
