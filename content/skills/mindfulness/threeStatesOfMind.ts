// The three states of mind, and the personal signs of each.
import type { SkillText } from '@/types/skill';

export const threeStatesOfMind: SkillText = {
  id: 'three-states-of-mind',
  title: 'Three States of Mind',
  icon: 'color-filter-outline',
  summary: 'Learn how emotion mind, reasonable mind and Wise Mind each show up in you.',
  whenToUse:
    'When you want to catch, a bit sooner, which state is steering. None of the three is bad, and each has its own signs.',
  example:
    'On Monday, Kit wants to leave the band over one comment. On Tuesday, he lists its costs and benefits and insists he feels nothing. On Wednesday, he admits that it stung and that he loves playing. He has visited all three.',
  keywords: [
    'states of mind',
    'emotion mind',
    'emotional mind',
    'reasonable mind',
    'rational mind',
    'wise mind',
    'logic',
    'mood swings',
    'reactive',
    'shut down',
    'check in',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'My emotion mind',
      text: 'In emotion mind, feelings steer and facts fade. It brings love and passion, as well as rash moves. How can you tell when you are there?',
      options: [
        'Everything feels urgent',
        'I say "always" and "never"',
        'My voice speeds up',
        'I act before I think',
        'If I feel it, it must be true',
        'My body runs hot',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'My reasonable mind',
      text: 'In reasonable mind, logic steers and feelings get left out. It is good for timetables, and less so for comforting a friend. What are your signs?',
      options: [
        'I go cool and flat',
        'I make lists',
        'I say "I\'m fine"',
        'I fix instead of listening',
        'I ignore my body',
        'I forget what I care about',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'A time I was in Wise Mind',
      text: 'In Wise Mind, you feel the feeling and see the facts too. Recall one time like that, however brief. What was it like?',
      sample: 'When I decided to move. I was sad, but sure, and my chest felt quiet.',
    },
    {
      kind: 'timed',
      title: 'Check in now',
      text: 'Pause and notice the speed of your thoughts and the feel of your body. Which signs are here?',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'Where I am now',
      text: "Name the state. You don't have to change it.",
      options: [
        'Mostly emotion mind',
        'Mostly reasonable mind',
        'Close to Wise Mind',
        'Flipping between them',
      ],
    },
    {
      kind: 'read',
      title: 'Ask for the missing half',
      text: 'From emotion mind, you might ask, "What are the facts?" From reasonable mind, try, "What do I feel, and what matters to me?"',
    },
  ],
};
