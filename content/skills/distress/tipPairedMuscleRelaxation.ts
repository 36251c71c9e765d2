// The paired muscle relaxation of TIP: tense on the in-breath, release on the out-breath.
import type { SkillText } from '@/types/skill';

export const tipPairedMuscleRelaxation: SkillText = {
  id: 'tip-paired-muscle-relaxation',
  title: 'TIP: Paired Muscle Relaxation',
  icon: 'contract-outline',
  summary: 'Tighten your muscles as you breathe in. Let go as you breathe out, and think the word "relax".',
  whenToUse:
    'When stress has you clenched and braced. Practising on calm days can help your body link the word with letting go.',
  example:
    'In the dentist\'s waiting room, Sam\'s shoulders are up by his ears. He tightens them as he breathes in, then thinks "relax" and lets them fall. He does the same with his hands and legs.',
  keywords: [
    'tip',
    'tipp',
    'pmr',
    'progressive muscle relaxation',
    'tense',
    'clenched',
    'stress',
    'on edge',
    "can't relax",
    "can't sleep",
    'anxiety',
    'crisis',
    'stressed',
    'anxious',
    'insomnia',
  ],
  cautions: ['PA'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Sit or lie down',
      text: 'Rest on a chair, a bed or the floor, with your phone where you can see it. Each squeeze should be gentle and never hurt. Leave out any part that is sore or injured.',
    },
    {
      kind: 'breathing',
      title: 'Hands',
      text: 'Breathe in and stretch your fingers out stiff and wide. Breathe out, think "relax" and let them go soft.',
      pace: { in: 5, out: 7 },
      breaths: 3,
    },
    {
      kind: 'breathing',
      title: 'Shoulders',
      text: 'Breathe in and lift your shoulders to your ears. Breathe out, think "relax" and let them drop.',
      pace: { in: 5, out: 7 },
      breaths: 3,
    },
    {
      kind: 'breathing',
      title: 'Legs',
      text: 'Breathe in and tighten your legs. Breathe out, think "relax" and let them go loose.',
      pace: { in: 5, out: 7 },
      breaths: 3,
    },
    {
      kind: 'breathing',
      title: 'All together',
      text: 'Breathe in and tighten hands, shoulders and legs at once. Breathe out, think "relax" and go floppy.',
      pace: { in: 5, out: 7 },
      breaths: 2,
    },
    {
      kind: 'timed',
      title: 'Only the word',
      text: 'No more squeezing. Each time you breathe out, think "relax". Notice any place that is even slightly looser.',
      seconds: 30,
    },
  ],
};
