// Putting together a kit for a future crisis.
import type { SkillText } from '@/types/skill';

export const crisisKit: SkillText = {
  id: 'crisis-kit',
  title: 'Crisis Survival Kit',
  icon: 'medkit-outline',
  summary:
    'Gather a few comforts, reminders and names on a steady day, so that a bad night takes less thinking.',
  whenToUse:
    'When you feel fairly calm and know that hard moments may come again. A kit goes alongside any safety plan that you have made with a professional.',
  example:
    'Nights are hardest for Remy, so a bag stays by the bed. In it are thick socks, hand cream, a pack of cards and a note: "Socks first. Then ring Mo." At 3 a.m., the only thing to remember is the bag.',
  keywords: [
    'crisis kit',
    'coping box',
    'self-soothe box',
    'hope box',
    'safety plan',
    'prepare',
    'bad night',
    'toolkit',
    'emergency plan',
    'warning signs',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'When to open it',
      text: 'What are your early signs that things are sliding?',
      sample: 'I stop answering messages and start pacing.',
    },
    {
      kind: 'choose',
      title: 'Things that comfort',
      text: 'Pick a few things for your senses. Leave out alcohol, drugs and anything you could hurt yourself with.',
      options: [
        'Soft socks or a scarf',
        'Hand cream',
        'Tea bags',
        'Mints',
        'A photo that warms me',
        'A playlist',
        'A kind letter',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'Things that occupy',
      text: 'Add something that keeps your hands and mind busy.',
      options: [
        'A puzzle book',
        'Crayons and paper',
        'Putty or a fidget toy',
        'A pack of cards',
        'A favourite book',
        'A list of easy shows',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Who I can reach',
      text: "List one or two people, and a crisis line for when they can't answer. A crisis line alone is a fine start.",
      sample: 'Mo, then Aunt Lil. The crisis line if it is late.',
    },
    {
      kind: 'write',
      title: 'A note for the lid',
      text: 'Write to the you who will open this. Say what to do first.',
      sample: 'You have been here before and it eased. Socks on. Breathe slowly. Ring Mo.',
    },
    {
      kind: 'choose',
      title: 'Make the space safer',
      text: 'Is there anything at home that would put you at risk on a bad night? Choose a way to put it out of reach.',
      options: [
        'Ask someone to hold it for me',
        'Get rid of it safely',
        'Plan this with my therapist or doctor',
        'Nothing comes to mind',
      ],
    },
    {
      kind: 'timed',
      title: 'Start it now',
      text: 'Find a box or a bag and put one thing in it. Leave it where you tend to be when things are hard.',
      seconds: 120,
    },
  ],
};
