// Mapping an Emotion: the DBT model of emotions, traced through one episode.
import type { SkillText } from '@/types/skill';

export const mappingAnEmotion: SkillText = {
  id: 'mapping-an-emotion',
  title: 'Mapping an Emotion',
  icon: 'map-outline',
  summary:
    'Trace one emotion from what set it off to what it left behind. Each part is a place where change can start.',
  whenToUse:
    'After a feeling that seemed to come from nowhere, once you are steady enough to look back. Therapists also call this the model of emotions.',
  example:
    'Aisha shouts about a dirty pan. Later she traces it: four hours\' sleep, the thought "Nobody helps me", a hot face, then the shout. The pan was only one piece.',
  keywords: [
    'model of emotions',
    'observe and describe emotions',
    'trigger',
    'prompting event',
    'vulnerability',
    'out of nowhere',
    'why did I react',
    'snapped',
    'pattern',
    'aftereffects',
    'triggered',
    'mood swings',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What set it off',
      text: 'Pick one recent, everyday emotion. What came just before it? It could be something that happened, a thought or a memory. DBT calls this the prompting event.',
      sample: 'Anger. I came home and saw the dirty pan in the sink.',
    },
    {
      kind: 'choose',
      title: 'What I was already carrying',
      text: 'Some things leave you more vulnerable, so feelings hit harder. Were any of these true that day?',
      options: [
        'Short of sleep',
        'Hungry',
        'Ill or in pain',
        'Stressed or rushed',
        'Lonely',
        'Alcohol or drugs',
        'An earlier upset',
        'Reminded of the past',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'What I thought',
      text: 'What went through your mind at that moment? Use the words just as they came.',
      sample: "Nobody helps me. They think I'm their cleaner.",
    },
    {
      kind: 'choose',
      title: 'What my body did',
      text: 'Think back to the first few seconds. What changed inside you?',
      options: [
        'Heart sped up',
        'Went hot',
        'Went cold',
        'Muscles tightened',
        'Stomach turned',
        'Lump in my throat',
        'Felt heavy',
        'Went blank',
        "I don't remember",
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'What I wanted to do',
      text: 'Name the urge that came with the feeling, whether or not you followed it.',
      sample: 'Walk out and slam the door.',
    },
    {
      kind: 'write',
      title: 'What I did',
      text: 'What would someone watching have seen and heard? Describe your face, words and actions without blame.',
      sample: 'I glared, folded my arms and shouted, "Is it so hard?"',
    },
    {
      kind: 'write',
      title: 'What it left behind',
      text: 'How were your mood, your body and the people around you afterwards?',
      sample: 'I felt guilty and worn out. We ate without talking.',
    },
    {
      kind: 'choose',
      title: 'Where I could step in',
      text: 'Changing any one part can shift the rest. Which looks easiest to try next time?',
      options: [
        'Look after my body earlier',
        'Change the situation',
        'Question my first thought',
        'Slow my breathing',
        'Pause before I act',
        'Be kinder to myself after',
      ],
    },
  ],
};
