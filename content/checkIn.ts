// What Crisis says first. It is kept short, so that both call buttons fit under it on the smallest phone.
import type { CrisisCause } from '@middlewater/core/crisis';

interface Prompt {
  title: string;
  subtitle: string;
}

export const openingPrompt: Prompt = {
  title: "You're not alone",
  subtitle: "You can talk to someone right now. You don't need the right words.",
};

export const earlierDayTitle = 'How are things now?';
const medicalTitle = 'Do you need medical help now?';

interface CausePrompt extends Prompt {
  /** Takes the subtitle's place when the entry is for an earlier day. */
  earlier: string;
  /** The body may be at risk, so the emergency number comes first. */
  isMedical?: true;
}

export const causePrompts: Record<CrisisCause, CausePrompt> = {
  suicidalAct: {
    title: medicalTitle,
    subtitle: "Please call now, even if you feel fine. Some harm shows later. We're glad you're here.",
    earlier: 'And how are things today? Please call if no doctor has seen you since, even if you feel fine.',
    isMedical: true,
  },
  selfHarmAct: {
    title: medicalTitle,
    subtitle: "If you're badly hurt, have taken something or aren't sure, please call. You deserve care.",
    earlier: "And how are things today? Please call if you took something, or you're hurt or getting worse.",
    isMedical: true,
  },
  substanceAct: {
    title: medicalTitle,
    subtitle: 'Please call if you feel unwell, mixed things or took more than usual. Try not to be alone.',
    earlier: 'And how are things today? Please call if you feel unwell, shaky or confused.',
    isMedical: true,
  },
  strongUrge: {
    title: 'Are you safe right now?',
    subtitle: "That's a strong urge to carry. You don't have to wait it out alone.",
    earlier: "That day held a strong urge. If it's still with you, someone can talk now.",
  },
  ownUrgeAct: {
    title: 'That sounds like a hard day',
    subtitle: "Acting on an urge doesn't undo your work. What might help now?",
    earlier: "Acting on an urge that day doesn't undo your work. Help is here if you need it.",
  },
  heavyDays: {
    title: 'Things have been heavy lately',
    subtitle: 'Your last three cards hold a lot of pain. It might help to tell someone.',
    earlier: "Those days held a lot of pain. If it hasn't eased, it might help to tell someone.",
  },
  quitTherapyAct: {
    title: 'Therapy can be hard going',
    subtitle: 'Many people step back at times. You might tell your therapist what made it hard.',
    earlier: 'You stepped back from therapy that day. You might tell your therapist what made it hard.',
  },
};

export const notMonitored =
  'Nobody reads or monitors your entries, and nobody has been alerted. To reach a person, call or text.';

export const readyMessage = "I'm having a hard time and could use some support. Can you call or text me?";
