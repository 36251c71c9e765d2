// FAST: keeping self-respect during a conversation.
import type { SkillText } from '@/types/skill';

export const fast: SkillText = {
  id: 'fast',
  title: 'FAST',
  icon: 'shield-checkmark-outline',
  summary: 'Keep your self-respect: be Fair, skip needless Apologies, Stick to your values and be Truthful.',
  whenToUse:
    "When you tend to cave in, over-apologise or bend the truth, and don't like how you feel about yourself afterwards. Giving way to someone who frightens you is not a failing.",
  example:
    "A friend asks Tess to lie about where he was last night. She says, \"I can see you're in a fix. I'm not willing to say that.\" It's awkward, and she feels all right about herself.",
  keywords: [
    'self-respect',
    'self-respect effectiveness',
    'people pleasing',
    'stop apologising',
    'stop apologizing',
    'doormat',
    'stand up for myself',
    'honest',
    'peer pressure',
    'values',
    'integrity',
    'always saying sorry',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'Be Fair',
      text: "Think of a conversation where you might give in, or act in a way you'd regret. Write one line for what they need and one for what you need. Both count.",
      sample: 'He needs to sort things out at home. I need to stay out of it.',
    },
    {
      kind: 'choose',
      title: 'No needless Apologies',
      text: 'Save sorry for when you have done harm. Which of these are you tempted to apologise for, and could let stand?',
      options: [
        'Having an opinion',
        'Disagreeing',
        'Asking for something',
        'Saying no',
        'Having feelings',
        'Taking up their time',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Stick to your values',
      text: "What do you believe in here that you don't want to trade for their approval?",
      sample: "I don't deceive people, and his partner is my friend too.",
    },
    {
      kind: 'write',
      title: 'Be Truthful',
      text: 'Write what you could say that is simply true, with no excuses or exaggeration. You can still keep things private. If the truth would put you in danger, say whatever keeps you safe.',
      sample: "I care about you, and I'm not willing to say you were with me.",
    },
    {
      kind: 'timed',
      title: 'Walk away in your mind',
      text: 'Picture yourself leaving that conversation having said it. They may or may not be pleased. Notice how you feel about the person you were.',
      seconds: 30,
    },
  ],
};
