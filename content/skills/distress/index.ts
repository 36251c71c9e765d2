// The Distress Tolerance skills, in the order that they are listed.
import type { SkillText } from '@/types/skill';

import { accepts } from './accepts';
import { adaptiveDenial } from './adaptiveDenial';
import { alternateRebellion } from './alternateRebellion';
import { bodyScan } from './bodyScan';
import { burningBridges } from './burningBridges';
import { clearMind } from './clearMind';
import { communityReinforcement } from './communityReinforcement';
import { crisisKit } from './crisisKit';
import { currentThoughts } from './currentThoughts';
import { dialecticalAbstinence } from './dialecticalAbstinence';
import { effectiveRethinking } from './effectiveRethinking';
import { halfSmile } from './halfSmile';
import { improveTheMoment } from './improveTheMoment';
import { prosAndCons } from './prosAndCons';
import { radicalAcceptance } from './radicalAcceptance';
import { selfEncouragement } from './selfEncouragement';
import { selfSoothe } from './selfSoothe';
import { stop } from './stop';
import { tipIntenseExercise } from './tipIntenseExercise';
import { tipPacedBreathing } from './tipPacedBreathing';
import { tipPairedMuscleRelaxation } from './tipPairedMuscleRelaxation';
import { tipTemperature } from './tipTemperature';
import { turningTheMind } from './turningTheMind';
import { urgeSurfing } from './urgeSurfing';
import { willingHands } from './willingHands';
import { willingness } from './willingness';

export const distressSkills: SkillText[] = [
  stop,
  radicalAcceptance,
  tipTemperature,
  tipIntenseExercise,
  tipPacedBreathing,
  tipPairedMuscleRelaxation,
  prosAndCons,
  accepts,
  selfSoothe,
  improveTheMoment,
  turningTheMind,
  willingness,
  halfSmile,
  willingHands,
  currentThoughts,
  bodyScan,
  urgeSurfing,
  effectiveRethinking,
  selfEncouragement,
  crisisKit,
  dialecticalAbstinence,
  clearMind,
  communityReinforcement,
  burningBridges,
  alternateRebellion,
  adaptiveDenial,
];
