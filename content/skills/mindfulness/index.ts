// The Mindfulness skills, in the order that they are listed.
import type { SkillText } from '@/types/skill';

import { askWiseMind } from './askWiseMind';
import { countingBreaths } from './countingBreaths';
import { describe } from './describe';
import { doingAndBeing } from './doingAndBeing';
import { effectively } from './effectively';
import { everydayMiddlePath } from './everydayMiddlePath';
import { fiveSensesGrounding } from './fiveSensesGrounding';
import { lovingKindness } from './lovingKindness';
import { mindfulEating } from './mindfulEating';
import { mindfulListening } from './mindfulListening';
import { mindfulWalking } from './mindfulWalking';
import { nonjudgmentally } from './nonjudgmentally';
import { observe } from './observe';
import { oneMindfully } from './oneMindfully';
import { participate } from './participate';
import { threeStatesOfMind } from './threeStatesOfMind';
import { wiseMind } from './wiseMind';

export const mindfulnessSkills: SkillText[] = [
  wiseMind,
  observe,
  describe,
  participate,
  nonjudgmentally,
  oneMindfully,
  effectively,
  threeStatesOfMind,
  askWiseMind,
  countingBreaths,
  fiveSensesGrounding,
  mindfulWalking,
  mindfulEating,
  mindfulListening,
  lovingKindness,
  doingAndBeing,
  everydayMiddlePath,
];
