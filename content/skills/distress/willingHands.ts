// Willing hands: accepting with an open posture.
import type { SkillText } from '@/types/skill';

export const willingHands: SkillText = {
  id: 'willing-hands',
  title: 'Willing Hands',
  icon: 'hand-left-outline',
  summary: 'Open your hands and turn them up. Your body can try out acceptance before your mind is ready.',
  whenToUse:
    'When anger has you gripping, or you are bracing against something you need to hear. It can be done under a table.',
  example:
    'While his manager lists changes to his report, Idris finds that his fists are tight. He turns his hands over on his knees and lets the fingers uncurl. He still disagrees, but he hears the rest.',
  keywords: [
    'open hands',
    'palms up',
    'fists',
    'angry',
    'defensive',
    'acceptance',
    'posture',
    'let go',
    'criticised',
    'criticized',
    'tense',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Look at your hands',
      text: 'What were your hands doing just before this?',
      options: ['Making fists', 'Gripping the phone', 'Tucked into folded arms', 'Fidgeting', 'Resting'],
    },
    {
      kind: 'read',
      title: 'Open them',
      text: 'Set the phone where you can see it. Rest your hands on your lap or by your sides. Roll them over so that the palms show.',
    },
    {
      kind: 'breathing',
      title: 'Loosen to the fingertips',
      text: 'With each breath out, let the effort drain from your shoulders, down your arms and out of your fingers.',
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'timed',
      title: 'Stay open to it',
      text: 'Think of an everyday fact that makes you cross, not a time when you were harmed. Keep your hands open. If they close, open them again.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'Take it with you',
      text: 'Where might you try open hands next?',
      options: [
        'In a hard conversation',
        'While I wait for something',
        'After reading a message',
        'When plans change',
        'When an old grudge comes up',
      ],
    },
  ],
};
