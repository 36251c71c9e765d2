// An everyday pause that walks through observing, describing and taking part.
import type { MeditationText } from '@/types/meditation';

export const dailyReset: MeditationText = {
  id: 'daily-reset',
  kind: 'reset',
  title: 'Daily mindfulness reset',
  summary: 'Put the day down for a while, see how you are, and choose how to go on.',
  icon: 'sunny-outline',
  defaultMinutes: 10,
  cautions: ['IN'],
  script: {
    opening: [
      'Welcome. Whatever the day has been so far, you can put it down for a while.',
      'Find a position that takes little effort. Your eyes can stay open, resting on one spot.',
      'Everything here is an invitation. Skip what does not suit you, and stop whenever you like.',
    ],
    middle: [
      [
        'Begin with your weight. Notice where it meets the chair, the bed or the floor.',
        'Part of you may still be hurrying. Give it time to catch up.',
        'Notice the air on your face and hands, and how warm or cool it is.',
      ],
      [
        'Now listen. Let sounds come to you, the near ones and the far ones.',
        'Pick one sound, and follow it until it changes.',
        'See if you can hear it as high or low, loud or soft, before you give it a name.',
      ],
      [
        'Choose somewhere for your attention to rest. The breath, your hands, or the sounds around you.',
        'Stay close to the place you chose, as if you had never met it before.',
        'Look for small changes there. No two moments are quite alike.',
      ],
      [
        'Sooner or later the mind wanders. When you notice, come back. Coming back is the practice.',
        'You might note where it went, with one word. Planning. Remembering. Worrying.',
        'If a thought seems important, trust that you can pick it up afterwards.',
      ],
      [
        'Ask yourself, how am I just now? See if a word or two will do.',
        'Tired, restless, fine, not sure. Any answer is welcome.',
        'If the feeling has a place in your body, notice where. If not, that is all right.',
      ],
      [
        'See if you can let this moment be as it is, without marking it good or bad.',
        'If a verdict arrives anyway, you might say, there is a judgement, and leave it there.',
        'Try keeping to the plain facts. I am here. There is sound. There is breathing.',
      ],
      [
        'Let your attention widen, to take in your whole body and the space around it.',
        'There is nothing to pick out now. Let things arrive and leave.',
        'Is anything here even slightly pleasant? You might stay with it a little.',
      ],
      [
        'Think of the hours ahead. What is one thing you would like to give your full attention?',
        'Picture yourself starting it, at an easy pace.',
        'Ask whether you need anything first. Food, water, rest or company.',
      ],
    ],
    reminders: [
      'Wherever you have drifted, you can begin again from here.',
      'Come back to your resting place, without any scolding.',
      'If your body wants to shift, let it, and notice the movement.',
      'Boredom is something to notice too. What is it like?',
      'One thing at a time. Just now, it is this.',
      'What can you hear that you had not noticed before?',
      'See if you could try a little less hard.',
    ],
    closing: [
      'Start to take in the room again. The light, the shapes, the colours.',
      'Move your fingers and your feet. Stretch, if you would like to.',
      'When the bell sounds, go on with your day, one thing at a time.',
    ],
  },
};
