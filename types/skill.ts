// A skill as the practice player runs it.
import type { BreathPace } from '@middlewater/core/breathing';
import type { ModuleId } from '@middlewater/core/modules';

import type { IconName } from './icon';

export type Caution = 'CO' | 'EX' | 'PA' | 'IN' | 'AC' | 'AB' | 'SU';

interface StepWords {
  /** A few words, unique within the skill. It also labels the step's saved answer. */
  title: string;
  text: string;
}

export type Step = StepWords &
  (
    | { kind: 'read' }
    | { kind: 'timed'; seconds: number }
    | { kind: 'breathing'; pace: BreathPace; breaths: number }
    | { kind: 'write'; /** A sample answer, shown under the field. */ sample: string }
    | { kind: 'choose'; options: string[]; multiple?: boolean }
  );

export interface Skill {
  id: string;
  module: ModuleId;
  title: string;
  icon: IconName;
  summary: string;
  whenToUse: string;
  example: string;
  /** Acronyms and everyday words that should find this skill in a search. */
  keywords: string[];
  cautions: Caution[];
  steps: Step[];
  /** Set when the written answers, read in order, are words to say to someone. */
  answersAreScript?: boolean;
  isIntro: boolean;
  order: number;
}

/** What a skill's own file holds. Its module's list gives it the rest. */
export type SkillText = Omit<Skill, 'module' | 'order'>;
