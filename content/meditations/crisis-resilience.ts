// For the worst moments. It points attention outward and never asks what is wrong, so it needs no caution.
import type { MeditationText } from '@/types/meditation';

export const crisisResilience: MeditationText = {
  id: 'crisis-resilience',
  kind: 'crisis',
  title: 'Crisis resilience',
  summary: 'Steady company for a very hard few minutes. Eyes open, nothing to get right.',
  icon: 'help-buoy-outline',
  defaultMinutes: 5,
  cautions: [],
  script: {
    opening: [
      'This is a hard moment, and you have reached for something to help. We can take it slowly.',
      'Keep your eyes open. Sit, stand or walk, whichever is easiest.',
      'If you are in danger, or might hurt yourself, please call your crisis line or emergency number now.',
      'Nothing has to be solved while you listen. There is only the next minute.',
    ],
    middle: [
      [
        'Find the place where the floor or the seat is holding you. Press into it a little.',
        'Now ease off. It holds you just the same.',
        'You might shift your weight to one side, then the other, and back to the middle.',
      ],
      [
        'Look slowly around you. Find three things you can see, and name each one.',
        'Choose one of them. Follow its edge with your eyes, all the way round.',
        'Pick a colour, and see how many places you can find it.',
      ],
      [
        'Touch something near you. A sleeve, a wall, a blanket. Is it warm or cool?',
        'Move your fingers slowly over it. Notice where it is rough, and where it is smooth.',
        'If there is something soft within reach, you might hold it for a while.',
      ],
      [
        'If it feels all right, let one breath out slowly, as if you were cooling a hot drink.',
        'The next breath comes in by itself. Let that one leave slowly too.',
        'If the breath is no help today, leave it be. Listen for the farthest sound instead.',
      ],
      [
        'See if your shoulders can come down a little. Let your hands open.',
        'Leave a small space between your teeth.',
        'Shaking, crying or feeling numb are all things a body does under strain. You can let it.',
      ],
      [
        'You might say to yourself: this is a very strong feeling, and I do not have to act on it.',
        'Thoughts can sound certain at times like this. You can hear one without obeying it.',
        'Big decisions can wait for another day.',
      ],
      [
        'Think of what you would say to a friend who hurt this much. Try a few of those words on yourself.',
        'If no words come, borrow these. This is hard, and I am doing what I can.',
        'You do not have to earn help. Hurting is reason enough.',
      ],
      [
        'Think of one small, safe thing to do next. A glass of water, another room, a message to someone.',
        'If anything near you makes it harder to stay safe, you could put some distance between you and it.',
        'Is there someone who could keep you company? It is enough to say, I am having a hard time.',
      ],
    ],
    reminders: [
      'Feel the ground again. It is still there.',
      'Just this minute. The next one can wait its turn.',
      'If your mind has raced ahead, name one thing you can see.',
      'You do not have to feel calm to be doing this well.',
      'Move if you need to. You can listen and move.',
      'Listen for one sound, and stay with it for a moment.',
      'If this is getting harder, you can stop and call someone. That is a skill too.',
    ],
    closing: [
      'We are nearly at the end. However you feel now, you have come through these minutes.',
      'You can play this again, or try another skill. If you do not feel safe, please call your crisis line.',
      'A soft bell is coming. After it, just the next small thing.',
    ],
  },
};
