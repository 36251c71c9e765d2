// The Interpersonal Effectiveness skills, in the order they are taught.
import type { SkillText } from '@/types/skill';

import { clarifyingPriorities } from './clarifyingPriorities';
import { dearMan } from './dearMan';
import { dialecticalThinking } from './dialecticalThinking';
import { endingRelationships } from './endingRelationships';
import { fast } from './fast';
import { findingFriends } from './findingFriends';
import { give } from './give';
import { howFirmlyToAsk } from './howFirmlyToAsk';
import { interpersonalMyths } from './interpersonalMyths';
import { joiningConversations } from './joiningConversations';
import { makingRepairs } from './makingRepairs';
import { mindfulnessOfOthers } from './mindfulnessOfOthers';
import { observingLimits } from './observingLimits';
import { recoveringFromInvalidation } from './recoveringFromInvalidation';
import { reinforcingChange } from './reinforcingChange';
import { sayingNo } from './sayingNo';
import { selfValidation } from './selfValidation';
import { validatingOthers } from './validatingOthers';
import { whatGetsInTheWay } from './whatGetsInTheWay';

export const interpersonalSkills: SkillText[] = [
  dearMan,
  give,
  fast,
  clarifyingPriorities,
  howFirmlyToAsk,
  sayingNo,
  interpersonalMyths,
  whatGetsInTheWay,
  validatingOthers,
  selfValidation,
  recoveringFromInvalidation,
  dialecticalThinking,
  findingFriends,
  joiningConversations,
  mindfulnessOfOthers,
  makingRepairs,
  observingLimits,
  endingRelationships,
  reinforcingChange,
];
