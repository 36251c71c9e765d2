import type { ModuleId } from '@middlewater/core/modules';

export interface QuizQuestion {
  id: string;
  module: ModuleId;
  scenario: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** The skill that the explanation links to. */
  skillId: string;
}
