// Begins with whoever is easiest, reaches the self by degrees, and never asks for kindness to someone harmful.
import type { MeditationText } from '@/types/meditation';

export const lovingKindness: MeditationText = {
  id: 'loving-kindness',
  kind: 'reset',
  title: 'Loving kindness',
  summary: 'Practise wishing others well, and, as far as you can today, yourself.',
  icon: 'heart-outline',
  defaultMinutes: 15,
  cautions: ['IN'],
  script: {
    opening: [
      'Welcome. Settle in, with your eyes open or closed.',
      'We will try out a few kind wishes. You do not have to feel anything special.',
      'Kindness can stir up sadness, or doubt. If it is too much, look around the room, or stop.',
    ],
    middle: [
      [
        'Think of someone who is easy to care about. A person, an animal, even someone from a story.',
        'Remember one small thing about them. How they move, or how they sound.',
        'Imagine them somewhere comfortable, on a good day.',
      ],
      [
        'Offer them these words. May you be safe. May you have rest. May today be gentle with you.',
        'Say the words again, silently, at your own speed.',
        'Add a wish of your own, one that would suit them.',
      ],
      [
        'Now imagine them wishing the same for you. You only have to listen.',
        'They do not need you to be any better first.',
        'If it is hard to take in, let it wait nearby, like a cup left by the door.',
      ],
      [
        'If you are willing, try it for yourself. May I be safe. May I have rest. May today be gentle with me.',
        'If that is too far, try this. May I one day be able to wish myself well.',
        'Think of something you are carrying. May I have help with this.',
      ],
      [
        'If a critical voice turns up, notice it. You can go on without its permission.',
        'Kind words can feel false when they are new. They can be new for as long as they need.',
        'You might rest one hand over the other, and notice the warmth.',
      ],
      [
        'Think of someone you see around, but hardly know. May you be safe. May you have rest.',
        'They have worries you will never hear about, and things that make them laugh.',
        'Wish them one small piece of luck today.',
      ],
      [
        'Think of all the people who feel as you do, right now. May we be safe. May we have rest.',
        'You do not have to include anyone who has harmed you. You decide who is in the circle.',
        'Let the wish travel as far as it wants to. Your street, your town, and beyond.',
      ],
      [
        'Come back to yourself. Choose the one wish you most need, and say it once more.',
        'Let the words grow quiet, and sit with whatever is left.',
        'What would one small kindness to yourself look like today?',
      ],
    ],
    reminders: [
      'When you drift, come back with the next wish.',
      'If the words feel empty, that is all right. Offering them is enough.',
      'You can always return to whoever was easiest.',
      'Leave some quiet after each wish.',
      'Change the words, if others would fit better.',
      'Feel the support beneath you, and let your face soften.',
      'If sadness has come, there is room for that too.',
    ],
    closing: [
      'Let everyone you thought of go on their way.',
      'Notice the room, and how you are. Whatever you felt, or did not feel, is allowed.',
      'The bell will follow in a moment.',
    ],
  },
};
