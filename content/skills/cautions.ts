// The safety notes shown before a skill's first step.
import type { Caution } from '@/types/skill';

export const cautions: Record<Caution, string> = {
  CO: 'Cold water on your face slows your heart. If you have a heart condition or an eating disorder, or take medicine that affects your heart rate, ask a doctor before you try this.',
  EX: 'Do only what your body can safely manage today. Leave out the exercise if it is something you feel driven to do, or if a doctor has told you to avoid it.',
  PA: 'A sensation can be strong, but it should never hurt or injure you. If it hurts, or you notice that you want it to, stop and choose another skill.',
  IN: 'Turning your attention inward can sometimes stir up panic or memories. You can keep your eyes open and stop at any time. To steady yourself, look around and name what you see.',
  AC: "Accepting that something is true doesn't mean it was okay. It never means staying where you are in danger.",
  AB: "This skill isn't for use with someone who may hurt you, or where the danger is real. Your safety comes first: get somewhere safe, and reach out for help.",
  SU: 'Suddenly stopping alcohol or sedatives can be dangerous. After a break from any drug, an amount you once took can cause an overdose. Get medical advice before you stop or cut down.',
};
