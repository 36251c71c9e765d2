// Nonjudgmentally: the "how" skill of replacing verdicts with facts and consequences.
import type { SkillText } from '@/types/skill';

export const nonjudgmentally: SkillText = {
  id: 'nonjudgmentally',
  title: 'Nonjudgmentally',
  icon: 'pricetags-outline',
  summary: 'Swap verdicts like "stupid" and "awful" for what happened, what it led to and how you feel.',
  whenToUse:
    'When harsh labels for yourself or others are stoking anger or shame. You can still dislike a thing, and still say that it did harm. With One-Mindfully and Effectively, it makes up the "how" skills: how you go about being mindful.',
  example:
    'Ola locks herself out and thinks, "Idiot." She tries again: "My keys are in my other coat. I\'m cold, and I\'m annoyed." With the name-calling gone, she remembers who has the spare.',
  keywords: [
    'nonjudgmental',
    'non-judgemental',
    'how skills',
    'judging',
    'judgment',
    'self-critical',
    'hate myself',
    'inner critic',
    'should',
    'stupid',
    'blame',
    'shame',
    'judgement',
    'nonjudgemental',
    'beating myself up',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The verdict',
      text: 'Write one judgement that you have made today. Pick a mild one to practise on. Look for words like good, bad, should or useless.',
      sample: 'I am so lazy.',
    },
    {
      kind: 'timed',
      title: 'Feel what it does',
      text: 'Notice what those words do to your face, your chest and your stomach.',
      seconds: 15,
    },
    {
      kind: 'write',
      title: 'What happened',
      text: 'Take the label off. What are the bare facts underneath it?',
      sample: 'I stayed in bed until eleven and did not do the washing.',
    },
    {
      kind: 'write',
      title: 'Why it matters to me',
      text: 'A judgement is often shorthand for a result or a wish. Spell out the result, and how you feel about it.',
      sample: 'I have no clean shirt. I feel disappointed, and I wish I had started earlier.',
    },
    {
      kind: 'timed',
      title: 'Say the new version',
      text: 'Say the facts and the feeling in an even voice, with a soft face. See whether it lands differently from the verdict.',
      seconds: 20,
    },
    {
      kind: 'read',
      title: 'When the next one comes',
      text: 'Judgements will keep turning up, including ones about how much you judge. It is enough to think, "That\'s a judgement," and carry on.',
    },
  ],
};
