// The answers to "What do I need right now?". Each lists its skills best first, and has free ones among them.
import type { IconName } from '@/types/icon';

export interface Need {
  title: string;
  subtitle: string;
  icon: IconName;
  skillIds: string[];
  /** Set where a person might be in danger, so that Crisis stands above the skills. */
  offersHelp?: boolean;
}

export const needs: Need[] = [
  {
    title: 'To get through an urge',
    subtitle: 'I might do something that makes it worse',
    icon: 'hand-left-outline',
    skillIds: ['stop', 'accepts', 'urge-surfing', 'pros-and-cons'],
    offersHelp: true,
  },
  {
    title: 'To calm my body',
    subtitle: 'Panicky, shaky or overwhelmed',
    icon: 'pulse-outline',
    skillIds: [
      'tip-paced-breathing',
      'five-senses-grounding',
      'tip-temperature',
      'tip-paired-muscle-relaxation',
    ],
  },
  {
    title: 'Some comfort',
    subtitle: 'Sad, lonely or hard on myself',
    icon: 'heart-outline',
    skillIds: ['self-soothe', 'self-validation', 'improve-the-moment'],
  },
  {
    title: 'To cool down',
    subtitle: 'Angry or wound up',
    icon: 'flame-outline',
    skillIds: ['stop', 'opposite-action-anger', 'tip-intense-exercise', 'tip-paced-breathing'],
  },
  {
    title: 'A quieter mind',
    subtitle: 'Worrying, or going round in circles',
    icon: 'cloud-outline',
    skillIds: ['check-the-facts', 'current-thoughts', 'observe', 'accepts'],
  },
  {
    title: 'To know what I feel',
    subtitle: 'Numb, muddled or far away',
    icon: 'color-palette-outline',
    skillIds: ['naming-emotions', 'five-senses-grounding', 'observe'],
  },
  {
    title: 'The right words',
    subtitle: 'Asking, saying no or making up',
    icon: 'chatbubbles-outline',
    skillIds: ['dear-man', 'saying-no', 'making-repairs', 'give'],
  },
  {
    title: 'A way forward',
    subtitle: "Torn, or stuck with what I can't change",
    icon: 'trail-sign-outline',
    skillIds: ['wise-mind', 'radical-acceptance', 'problem-solving'],
  },
];
