// Half-smiling: accepting with the face.
import type { SkillText } from '@/types/skill';

export const halfSmile: SkillText = {
  id: 'half-smile',
  title: 'Half-Smile',
  icon: 'happy-outline',
  summary:
    'Soften your face into the faintest smile. It is a private signal to yourself, not a mask for others.',
  whenToUse:
    "When you are irritated or resentful about an everyday thing that you can't change, and your face has set hard.",
  example:
    'The train is delayed again. Ruth feels her jaw lock. She lets her face go slack, then lifts the corners of her mouth so slightly that nobody could tell. The wait is just as long, and a bit less of a battle.',
  keywords: [
    'half smile',
    'half-smiling',
    'irritated',
    'annoyed',
    'impatient',
    'jaw',
    'frustrated',
    'acceptance',
    'relax my face',
    'grumpy',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Read your face',
      text: 'Without changing anything, feel your face from the inside. Where is it working hard?',
      options: ['Forehead', 'Around the eyes', 'Jaw', 'Lips', 'Tongue', 'Nowhere I can feel'],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Let it go slack',
      text: 'Start at your hairline and let each part go soft, down to your chin. If that is tricky, scrunch your face first and then release it.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Lift the corners',
      text: "Raise the corners of your mouth the tiniest bit. A mirror would barely show it. You don't have to feel happy.",
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Bring in the annoyance',
      text: 'Think of something mildly annoying while you keep this face. When it hardens, soften it and start again.',
      seconds: 45,
    },
    {
      kind: 'choose',
      title: 'Notice any shift',
      text: 'How does the annoying thing seem now?',
      options: [
        'A little smaller',
        'The same, but I am softer',
        'No different',
        'It felt like pretending today',
      ],
    },
  ],
};
