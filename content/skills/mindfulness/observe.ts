// Observe: the "what" skill of wordless noticing.
import type { SkillText } from '@/types/skill';

export const observe: SkillText = {
  id: 'observe',
  title: 'Observe',
  icon: 'eye-outline',
  summary: 'Notice what is here, around you and inside you, before you put any words to it.',
  whenToUse:
    'When you are on autopilot, or lost in the past or the future. Observe, Describe and Participate are DBT\'s "what" skills: what you do to be mindful.',
  example:
    'Waiting for the kettle, Jon is already worrying about tomorrow. He turns to the rumble of the water and the cool worktop under his palm. His mind leaves three times, and three times he brings it back.',
  keywords: [
    'observe',
    'notice',
    'what skills',
    'awareness',
    'present moment',
    'autopilot',
    'pay attention',
    'racing mind',
    'slow down',
    'mindfulness basics',
  ],
  cautions: [],
  isIntro: true,
  steps: [
    {
      kind: 'choose',
      title: 'Choose one thing',
      text: 'Pick something ordinary that is within reach.',
      options: ['A cup', 'A coin or a button', 'My sleeve', 'A leaf or a stone', 'The surface next to me'],
    },
    {
      kind: 'timed',
      title: 'Look',
      text: "Let your eyes wander over it as if you had never seen one. You don't need to name anything. Just take it in.",
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Feel',
      text: 'Now touch it. Stay with the feeling in your fingertips. When words start up, go back to the feeling.',
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Notice what comes',
      text: 'Let the object go. Notice whatever turns up next: a sound, an itch, a thought. Let each one come and go, without holding on or pushing it away.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'What pulled me away',
      text: 'Minds wander. Where did yours go?',
      options: [
        'Plans',
        'Memories',
        'Worries',
        'Opinions about this',
        'Body feelings',
        'Noises',
        "I didn't catch it",
      ],
      multiple: true,
    },
    {
      kind: 'read',
      title: 'The return is the skill',
      text: 'Each time you saw that you had drifted, you were observing. You might try ten seconds of it the next time you wait for something.',
    },
  ],
};
