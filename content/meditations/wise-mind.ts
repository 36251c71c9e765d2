// Two streams and the pool where they meet stand for emotion mind, reasonable mind and wise mind.
import type { MeditationText } from '@/types/meditation';

export const wiseMind: MeditationText = {
  id: 'wise-mind',
  kind: 'reset',
  title: 'Wise mind',
  summary: 'Hear from feeling and from reason, then listen in the quiet water between them.',
  icon: 'compass-outline',
  defaultMinutes: 15,
  cautions: ['IN'],
  script: {
    opening: [
      'Welcome. This is time to listen for what you know, underneath the noise.',
      'Get comfortable, with your eyes open or closed. You can stop at any point.',
      'We will use a picture of water. If pictures do not come easily, the words alone will do.',
    ],
    middle: [
      [
        'Imagine sitting on a dry, steady bank, where two streams run into one pool.',
        'Fill in the place as you like. The light, the stones, the time of year.',
        'You have nowhere else to be. Listen to the water for a while.',
      ],
      [
        'Bring along one question from your life. A small one is a good place to start.',
        'See if you can put it in a single, plain sentence.',
        'Set it down on the bank beside you. It does not need an answer yet.',
      ],
      [
        'One stream is quick and warm. This is feeling. What does it have to say?',
        'What does it want? What is it afraid of? Let it speak without an argument.',
        'Feelings often guard something we care about. What might this one be guarding?',
      ],
      [
        'The other stream is cool and clear. This is reason. What are the facts?',
        'Sort what you know from what you are guessing.',
        'What has tended to happen before? What would probably happen next?',
      ],
      [
        'Now look at the pool, where both streams slow down and mix. Rest your attention there.',
        'Neither stream is turned away. There is room here for both.',
        'Try joining them in one sentence. I feel this, and I also know that.',
      ],
      [
        'From this quieter place, ask: what would be wise here? Then wait.',
        'There is no need to build an answer. See whether one drifts up.',
        'You might ask it another way. What would I be glad to have done, a year from now?',
      ],
      [
        'If something has come, notice whether it feels steady or urgent. If nothing has, that is all right.',
        'Wise mind seldom shouts. An urgent answer can be left to settle a little longer.',
        'Does it respect the facts? Does it take care of you?',
      ],
      [
        'Is there one small step you could take? Waiting, or asking someone, can be a step.',
        'Imagine having taken it. Notice how that sits with you.',
        'Look at the pool once more, so that you know the way back.',
      ],
    ],
    reminders: [
      'If you have been carried downstream, come back to the bank.',
      'Stirred water clears when it is left alone.',
      'Not knowing yet is an honest place to be.',
      'Feel the real ground under you for a moment.',
      'If you find yourself debating, go back to listening.',
      'Let a breath come and go, with nothing to decide.',
      'If the question feels too heavy, put it down and just watch the water.',
    ],
    closing: [
      'Let the picture fade, and notice the place where you really are.',
      'Take along anything that seemed true. The rest can stay here.',
      'In a moment, you will hear the bell.',
    ],
  },
};
