// The safety notes shown before a skill's first step.
import type { Caution } from '@/types/skill';

export const cautions: Record<Caution, string> = {
  CO: 'Cold water on your face slows your heart. If you have a heart condition or an eating disorder, or take medicine that affects your heart rate, ask a doctor before you try this.',
  EX: 'Do only what your body can safely manage today. Leave out the exercise if you feel driven to do it, if you have an eating disorder, or if a doctor has told you to avoid it.',
  PA: 'A sensation can be strong, but it should never hurt or injure you. If it hurts, stop. If you notice that you want it to hurt, stop and tap "I\'m struggling".',
  IN: 'Turning your attention inward can sometimes stir up panic or memories. You can keep your eyes open and stop at any time. To steady yourself, look around and name what you see.',
  AC: "Accepting that something is true doesn't mean it was okay. It never means staying where you are in danger.",
  AB: "This skill isn't for use with someone who may hurt you, or when you are in real danger. Your safety comes first. An abuse helpline can help you plan. If you are in danger now, call your emergency number.",
  SU: 'If you often drink heavily or take sedatives, such as sleeping pills, stopping suddenly can be dangerous. Get medical advice first. After a break from any drug your body can handle less, so going back to it risks an overdose.',
};
