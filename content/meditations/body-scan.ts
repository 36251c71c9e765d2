// A scan that starts from a neutral place to return to, and leaves out the areas most often tied to trauma.
import type { MeditationText } from '@/types/meditation';

export const bodyScan: MeditationText = {
  id: 'body-scan',
  kind: 'reset',
  title: 'Body scan',
  summary: 'A slow visit from feet to face. Pass over any place you would rather leave alone.',
  icon: 'body-outline',
  defaultMinutes: 20,
  cautions: ['IN'],
  script: {
    opening: [
      'Welcome. Sit or lie in any way that suits you, with your eyes open or closed.',
      'We will move slowly through the body. You choose where to go, and you can pass over any part.',
      'First, pick somewhere easy to return to. A sound, perhaps, or something you can see.',
    ],
    middle: [
      [
        'If you are willing, start with your feet. Notice warmth, pressure, or nothing much at all.',
        'See if you can tell the toes from the heels, without moving them.',
        'Notice what they are touching. A sock, a shoe, a sheet, the air.',
      ],
      [
        'Move up to your ankles, your lower legs and your knees.',
        'Compare the left side with the right. They may not feel the same.',
        'Notice the whole weight of your legs, and what is carrying it.',
      ],
      [
        'Now your hands. The palms, the backs, and each finger in turn.',
        'You may feel them tingle. You may find only stillness.',
        'Curl your fingers very slightly, then let go, and notice what follows.',
      ],
      [
        'Travel up through your wrists and elbows, to the tops of your arms.',
        'Find the line where cloth ends and air begins.',
        'Let your arms be as heavy as they are.',
      ],
      [
        'Notice your back, and any place where it is supported.',
        'Move up the spine a little at a time, with no hurry to arrive.',
        'If you meet an ache, you can stay near its edge, or shift to ease it.',
      ],
      [
        'If it feels all right, notice your ribs moving as you breathe. Or stay with your hands.',
        'The breath does not need correcting. Any size will do.',
        'See whether the movement reaches your sides, or even your back.',
      ],
      [
        'Come to your shoulders, your neck, and then your face. Notice anything that is working hard.',
        'Visit the jaw, the cheeks, and the small muscles around the eyes.',
        'Go across the forehead, and up to the top of your head.',
      ],
      [
        'Now sense as much of your body as you would like to, all at once.',
        'Find the place that feels most at ease, however small, and rest there.',
        'You do not have to like your body to keep it company.',
      ],
    ],
    reminders: [
      'If your mind has wandered, pick up wherever we are.',
      'Feeling nothing is also something to notice.',
      'If it gets to be too much, look around, and return to your easy place.',
      'Try a plain word for what is here. Warm. Tight. Dull. Light.',
      'Stay a little, and see whether it changes.',
      'You are free to move at any time.',
      'There is nothing here that you have to fix.',
    ],
    closing: [
      'Let your attention move outward again, to the sounds and the light.',
      'Move a little, starting with your fingers. Notice three things around you.',
      'After the bell, take your time getting up.',
    ],
  },
};
