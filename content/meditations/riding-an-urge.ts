// Urge surfing. It never names a behaviour, and never promises that the urge will be gone by the bell.
import type { MeditationText } from '@/types/meditation';

export const ridingAnUrge: MeditationText = {
  id: 'riding-an-urge',
  kind: 'reset',
  title: 'Riding an urge',
  summary: 'Watch an urge rise, shift and ease, without fighting it or acting on it.',
  icon: 'boat-outline',
  defaultMinutes: 15,
  cautions: ['IN', 'SU'],
  script: {
    opening: [
      'An urge is here, and you have chosen to pause. Having an urge is not a failure.',
      'If you can, move away from anything you would use to act on it. Your eyes can stay open.',
      'If you might not stay safe, stop and call your crisis line or emergency number.',
    ],
    middle: [
      [
        'First, find something steady. Your feet on the floor, or your hand on a solid surface.',
        'This is your shore. You can come back to it as often as you need.',
        'Look around, and tell yourself where you are, and what day it is.',
      ],
      [
        'Now name what is happening. I am noticing an urge, and for now I am only watching.',
        'You do not have to push it away, or work out why it came.',
        'There is the urge, and there is you, noticing it.',
      ],
      [
        'How strong is it, from zero to five? Just take a reading.',
        'A high number is not an order. It only tells you the size of the wave.',
        'Does it seem to be building, holding level, or easing?',
      ],
      [
        'If it feels safe enough, notice where the urge shows up. It may be heat, tightness, or restlessness.',
        'See if it has edges. Where does it stop?',
        'Find one part of you where the urge is not. Spend a moment there.',
      ],
      [
        'Picture it as a wave, and yourself as a small boat. It lifts you, and it moves on underneath.',
        'A boat does not have to flatten the sea. It only has to float.',
        'Let a slow breath out carry you over the next rise.',
      ],
      [
        'The urge may bargain with you. Just once. It will not matter. You can call that a thought, and let it pass.',
        'You do not need to win the argument. You can simply leave it unanswered.',
        'You might say, I can want this, and still not do it.',
      ],
      [
        'Take another reading, from zero to five. Higher, lower or the same, you are still riding it.',
        'Urges often come in sets. Another wave does not mean you did it wrong.',
        'Notice any small gap, when your mind was on something else.',
      ],
      [
        'What might you need, underneath this? Rest, comfort, company? Think of one safe way to get a little.',
        'Bring to mind one reason that you wanted to pause today.',
        'Think of yourself tomorrow morning. What would that person thank you for?',
      ],
    ],
    reminders: [
      'Come back to the shore for a moment. Feel what is solid.',
      'You only have to ride the wave that is here now.',
      'Let your hands be open and still.',
      'What is the urge like now? See if anything has shifted.',
      'If you have slipped into planning, go back to watching.',
      'If watching makes it stronger, look around you instead, or call someone.',
      'This takes effort. Go gently with yourself.',
    ],
    closing: [
      'The urge may have eased, or it may still be here. Either way, you have put time between it and you.',
      'Choose what you will do next. If it is still strong, try to be near someone, or call.',
      'The bell will sound in a moment.',
    ],
  },
};
