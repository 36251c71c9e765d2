// Opposite Action for Anger: stepping away, softening the body and seeing the other side.
import type { SkillText } from '@/types/skill';

export const oppositeActionAnger: SkillText = {
  id: 'opposite-action-anger',
  title: 'Opposite Action for Anger',
  icon: 'flame-outline',
  summary:
    "When you want to attack, step back, unclench and try a little kindness. The issue can wait until you're cooler.",
  whenToUse:
    'When anger is bigger than the situation, or is fair but about to cost you something. It never asks you to put up with being mistreated.',
  example:
    'Carl\'s brother cancels again, and Carl starts typing something cutting. He puts the phone down, opens his hands and remembers the new baby. He writes, "Sounds like a rough week."',
  keywords: [
    'angry',
    'rage',
    'furious',
    'mad',
    'temper',
    'irritated',
    'lash out',
    'shouting',
    'yelling',
    'resentment',
    'cool down',
    'argument',
    'annoyed',
    'pissed off',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Step away gently',
      text: 'Put some space between you and the person, or leave the message unsent. You might say, "I need a break. I\'ll come back to this." If you might hurt them or yourself, tap "I\'m struggling".',
    },
    {
      kind: 'timed',
      title: 'Undo the fighting pose',
      text: 'Uncurl your fingers and rest your hands, palms up. Loosen your jaw and your forehead.',
      seconds: 30,
    },
    {
      kind: 'breathing',
      title: 'Let some heat out',
      text: 'Breathe out slowly, as if cooling a spoonful of soup. Each time you start replaying the argument, return to the breath.',
      pace: { in: 4, out: 7 },
      breaths: 6,
    },
    {
      kind: 'write',
      title: 'Their side of it',
      text: 'Describe what happened the way they might tell it. You can understand someone and still think they were wrong.',
      sample: "I've barely slept since the baby came. I hated cancelling.",
    },
    {
      kind: 'choose',
      title: 'One decent thing',
      text: 'Anger pushes you to get even. Pick something that goes a little the other way. Keeping a polite distance counts.',
      options: [
        'Delete the sharp message',
        'Speak more softly',
        'Leave out the sarcasm',
        'Wish them well in my head',
        'Do them a small favour',
        'Keep a polite distance',
      ],
    },
    {
      kind: 'write',
      title: 'What can wait',
      text: 'If something still needs sorting out, note it here. You can raise it when you are both cooler.',
      sample: 'At the weekend, ask him to give me more notice.',
    },
  ],
};
