// The Emotion Regulation skills, in the order they are taught.
import type { SkillText } from '@/types/skill';

import { actOrChange } from './actOrChange';
import { breakdownPoint } from './breakdownPoint';
import { buildMastery } from './buildMastery';
import { checkTheFacts } from './checkTheFacts';
import { copeAhead } from './copeAhead';
import { currentEmotion } from './currentEmotion';
import { emotionMyths } from './emotionMyths';
import { mappingAnEmotion } from './mappingAnEmotion';
import { namingEmotions } from './namingEmotions';
import { nightmareRehearsal } from './nightmareRehearsal';
import { noticingPositives } from './noticingPositives';
import { oppositeAction } from './oppositeAction';
import { oppositeActionAnger } from './oppositeActionAnger';
import { oppositeActionFear } from './oppositeActionFear';
import { oppositeActionSadness } from './oppositeActionSadness';
import { oppositeActionShame } from './oppositeActionShame';
import { pleasantEvents } from './pleasantEvents';
import { please } from './please';
import { primaryAndSecondaryEmotions } from './primaryAndSecondaryEmotions';
import { problemSolving } from './problemSolving';
import { sleepHabits } from './sleepHabits';
import { troubleshootingEmotions } from './troubleshootingEmotions';
import { valuesToAction } from './valuesToAction';
import { whatEmotionsDo } from './whatEmotionsDo';

export const emotionSkills: SkillText[] = [
  namingEmotions,
  checkTheFacts,
  whatEmotionsDo,
  emotionMyths,
  mappingAnEmotion,
  primaryAndSecondaryEmotions,
  actOrChange,
  oppositeAction,
  oppositeActionFear,
  oppositeActionAnger,
  oppositeActionSadness,
  oppositeActionShame,
  problemSolving,
  pleasantEvents,
  valuesToAction,
  noticingPositives,
  buildMastery,
  copeAhead,
  please,
  sleepHabits,
  nightmareRehearsal,
  currentEmotion,
  breakdownPoint,
  troubleshootingEmotions,
];
