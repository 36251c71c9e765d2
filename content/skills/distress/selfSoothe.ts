// Self-soothing through the five senses, with whatever is in reach.
import type { SkillText } from '@/types/skill';

export const selfSoothe: SkillText = {
  id: 'self-soothe',
  title: 'Self-Soothe',
  icon: 'cafe-outline',
  summary: 'Offer yourself some comfort through touch, sight, sound, smell and taste.',
  whenToUse:
    "When you feel raw, lonely or worn out and need gentleness more than answers. You don't have to feel that you deserve it first.",
  example:
    'Leo comes home close to tears. He swaps the big light for a lamp, wraps up in a blanket and holds a mug of mint tea. The day was still bad, but the evening has something soft in it.',
  keywords: [
    'self soothe',
    'soothing',
    'comfort',
    'five senses',
    'lonely',
    'crying',
    'sad',
    'upset',
    'cosy',
    'cozy',
    'crisis',
    'heartbroken',
    'alone',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Touch',
      text: "Reach for something that feels kind on your skin. Use what is nearby, and skip any sense that doesn't suit you.",
      options: [
        'A blanket around me',
        'My softest clothes',
        'A pillow to hug',
        'Warm water on my hands',
        'A pet to stroke',
        'My hand on my chest',
      ],
    },
    {
      kind: 'timed',
      title: 'Sight',
      text: 'Find one thing that is easy to look at. A colour, a plant or a patch of light will do. Rest your eyes there.',
      seconds: 20,
    },
    {
      kind: 'choose',
      title: 'Sound',
      text: 'What would be gentle to hear? If you have a way to play it or find it, do that now.',
      options: ['Slow music', 'Rain or waves', 'A voice I like', 'My own humming', 'Quiet'],
    },
    {
      kind: 'choose',
      title: 'Smell or taste',
      text: 'Pick one small comfort to smell or taste. Take your time over it.',
      options: [
        'Warm tea or cocoa',
        'Soap or hand cream',
        'Clean clothes',
        'A piece of fruit',
        'A sip of water',
      ],
    },
    {
      kind: 'timed',
      title: 'Stay with the best one',
      text: 'Go back to whichever felt nicest. Give it this whole minute. When the hurt pulls you away, come back to the comfort.',
      seconds: 60,
    },
    {
      kind: 'read',
      title: 'Keep it close',
      text: 'Keep that comfort with you for a while. Being gentle with yourself can feel odd at first. You can have it all the same.',
    },
  ],
};
