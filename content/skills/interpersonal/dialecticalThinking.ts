// Dialectical Thinking: holding two opposing truths together.
import type { SkillText } from '@/types/skill';

export const dialecticalThinking: SkillText = {
  id: 'dialectical-thinking',
  title: 'Dialectical Thinking',
  icon: 'git-merge-outline',
  summary: 'Two things that seem opposite can both be true. Practise making room for the two of them.',
  whenToUse:
    'When you are stuck in a stand-off, thinking in always and never, or seeing someone as all good one day and all bad the next. Seeing both sides is never a reason to put up with harm.',
  example:
    'Will\'s dad picks holes in his plan to retrain, and Will thinks, "He has never believed in me." Then he tries, "He was harsh, and he worries because he cares." He decides to ring back.',
  keywords: [
    'dialectics',
    'both and',
    'black and white thinking',
    'all or nothing',
    'splitting',
    'middle path',
    'grey area',
    'gray area',
    'two truths',
    'other perspective',
    'disagreement',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'My side, at full strength',
      text: "Write the thought you're stuck on, as extreme as it sounds in your head.",
      sample: 'He has never once believed in me.',
    },
    {
      kind: 'write',
      title: 'The true part of it',
      text: 'Trim it to what you know. Trade words like "always" and "never" for what happened this time.',
      sample: 'He called my plan unrealistic, and it hurt.',
    },
    {
      kind: 'timed',
      title: 'Walk round to the other side',
      text: "Look for what your first thought skips over. Is there an exception, or a pressure you hadn't counted? This isn't for excusing abuse, which is never your fault.",
      seconds: 40,
    },
    {
      kind: 'write',
      title: 'What is also true',
      text: 'Write one true thing from that other side, however small.',
      sample: 'He helped me through college, and he knows what losing a job is like.',
    },
    {
      kind: 'write',
      title: 'Both together',
      text: 'Join your two truths with "and". Avoid "but", which tends to rub out the first half. Neither truth excuses or cancels the other.',
      sample: 'He was harsh about my plan, and he wants things to go well for me.',
    },
    {
      kind: 'choose',
      title: 'A move that honours both',
      text: 'With both in view, what might you do?',
      options: [
        'Say both halves to them',
        'Ask how they see it',
        'Look for a third option',
        'Accept one part, change another',
        'Hold my limit, without the blame',
        'Let it be unsettled for now',
      ],
    },
  ],
};
