// What is free and what takes premium.
import type { Account } from './account';
import { crisisSkillIds } from './crisis';
import { limits } from './limits';
import { isFreeMedia, type MediaId } from './media';

export type Feature =
  | { type: 'skill'; skill: { id: string; isIntro: boolean } }
  | { type: 'media'; id: MediaId }
  | { type: 'newEntry'; savedEntries: number }
  | { type: 'trend'; days: number }
  | { type: 'skillsAgainstMood' | 'export' | 'support' };

/** The server's last answer runs out by itself, so premium also ends on a phone that stays offline. */
export const hasPremium = ({ premium, premiumUntil }: Pick<Account, 'premium' | 'premiumUntil'>, now: Date) =>
  premium && (premiumUntil === null || Date.parse(premiumUntil) > now.getTime());

export function mayOpen(premium: boolean, feature: Feature): boolean {
  if (premium) return true;
  switch (feature.type) {
    case 'skill':
      return feature.skill.isIntro || crisisSkillIds.includes(feature.skill.id);
    case 'media':
      return isFreeMedia(feature.id);
    case 'newEntry':
      return feature.savedEntries < limits.freeEntries;
    case 'trend':
      return feature.days <= limits.freeTrendDays;
    default:
      return false;
  }
}
