// Understanding a crisis: short pages with no methods and no statistics.
import type { IconName } from '@/types/icon';

export interface CrisisPage {
  id: string;
  icon: IconName;
  title: string;
  summary: string;
  points: { heading: string; text: string; /** Words that the reader could say. */ sayings?: string[] }[];
}

export const crisisPages: CrisisPage[] = [
  {
    id: 'urges',
    icon: 'analytics-outline',
    title: 'How urges rise and pass',
    summary: 'An urge feels as if it will last for ever. That feeling is part of the urge.',
    points: [
      {
        heading: 'It comes like a wave',
        text: "An urge builds, reaches a peak and falls back, even when you don't act on it. Another may follow, and that one can fall back too.",
      },
      {
        heading: 'Thinking narrows at the peak',
        text: "It can seem as if there's only one way out. Other choices tend to come back into view as your body settles, so leave every big decision for later.",
      },
      {
        heading: 'Buy a little time',
        text: 'Aim for the next ten minutes, then the ten after that. Move away from anything that could hurt you, and towards other people. Alcohol and drugs make waiting harder.',
      },
      {
        heading: "If it isn't easing",
        text: "You haven't failed. Some waves are too big for one person, and that's the time to call.",
      },
    ],
  },
  {
    id: 'warning-signs',
    icon: 'flag-outline',
    title: 'Warning signs',
    summary: 'A crisis often gives some notice. The sooner you spot it, the more choices you have.',
    points: [
      {
        heading: 'In your thoughts and feelings',
        text: 'You might feel trapped, numb or ashamed, or think that others would be better off without you. Pain can make a thought like that seem true when it is not.',
      },
      {
        heading: 'In what you do',
        text: 'You might pull away from people, sleep or eat very differently, miss appointments, or drink or use more. This is a good time to tell someone.',
      },
      {
        heading: 'When to call straight away',
        text: "Call now if you're making a plan to end your life, saying goodbyes, or unsure that you can stay safe. If you're hurt or have taken something, call emergency services, even if you feel fine.",
      },
    ],
  },
  {
    id: 'calling',
    icon: 'call-outline',
    title: 'What happens when you call a line',
    summary: "You don't have to be suicidal to call. Struggling is reason enough.",
    points: [
      {
        heading: 'Getting through',
        text: 'You may hear a recording or wait a while. Stay on if you can. If nobody answers, try again, or use the emergency number.',
      },
      {
        heading: 'Starting',
        text: "Someone trained to listen picks up. It's okay to cry or go quiet, and you usually don't have to give your name.",
        sayings: ["I don't know where to start, but I'm not okay."],
      },
      {
        heading: 'What they ask',
        text: "They'll ask what's happening, and may ask plainly about suicide. Then they help you think about the next few hours.",
      },
      {
        heading: 'Will they send someone?',
        text: 'A call is usually just a conversation. If they believe that a life is in immediate danger, they may contact emergency services. Lines differ, and you can ask about this first.',
      },
    ],
  },
  {
    id: 'telling-someone',
    icon: 'chatbubbles-outline',
    title: 'How to tell someone',
    summary: 'One sentence is enough to begin, and a text counts.',
    points: [
      {
        heading: 'Choose one person',
        text: "Think of someone who has been kind or steady before. It doesn't have to be the person closest to you. A doctor or a therapist counts.",
      },
      {
        heading: 'Say it plainly',
        text: 'Hints are easy to miss. Use the real words if you can.',
        sayings: [
          "I'm not doing well, and I don't want to be alone with it.",
          "I've been thinking about suicide, and I need some help.",
        ],
      },
      {
        heading: 'Ask for one thing',
        text: "People often want to help and don't know how.",
        sayings: [
          "You don't have to fix it. Can you stay with me for a while?",
          'Will you help me call someone?',
        ],
      },
      {
        heading: "If it doesn't go well",
        text: 'A frightened person can say clumsy things. You were still right to ask. Try someone else, or call a line.',
      },
    ],
  },
  {
    id: 'not-safe',
    icon: 'home-outline',
    title: "If you're not safe with someone",
    summary: "If you're in danger now, call emergency services. What they do is not your fault.",
    points: [
      {
        heading: "It doesn't have to be physical",
        text: 'Threats, put-downs, pressure to have sex, and control of your money, your phone or who you see are all abuse. It can come from a partner, a relative or a carer.',
      },
      {
        heading: 'Safety comes before skills',
        text: 'No skill asks you to accept abuse, or to ask more nicely for it to stop. Fear of someone who hurts you fits the facts.',
      },
      {
        heading: 'If things are building up',
        text: 'Stay near a way out if you can, with your phone on you. You might agree on a word that tells someone you trust to call for help.',
      },
      {
        heading: 'Plan with someone who knows',
        text: "Leaving can be the riskiest time, so you don't have to announce it. A domestic abuse service can help you plan, whether you stay or go. A crisis line or a doctor can put you in touch.",
      },
      {
        heading: 'If they check your phone',
        text: "Calls, texts and websites leave a history, and a new lock may be noticed. A friend's phone or a library computer may be safer.",
      },
    ],
  },
];
