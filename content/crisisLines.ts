// Crisis lines by country. The number fields are named as in the profile, so that they can be saved as they are.
import type { Profile } from '@middlewater/core/records/profile';

export type CrisisNumbers = Pick<Profile, 'crisisLine' | 'emergencyNumber' | 'textLine'>;

export interface CountryLines extends CrisisNumbers {
  /** Two capital letters, as `services.region()` gives them. */
  region: string;
  country: string;
  lineName?: string;
}

export const unitedStates: CountryLines = {
  region: 'US',
  country: 'United States',
  lineName: 'Suicide & Crisis Lifeline',
  crisisLine: '988',
  textLine: { number: '988' },
  emergencyNumber: '911',
};

export const crisisLines: readonly CountryLines[] = [
  {
    region: 'AU',
    country: 'Australia',
    lineName: 'Lifeline',
    crisisLine: '13 11 14',
    textLine: { number: '0477 13 11 14' },
    emergencyNumber: '000',
  },
  {
    region: 'AT',
    country: 'Austria',
    lineName: 'Telefonseelsorge',
    crisisLine: '142',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'BR',
    country: 'Brazil',
    lineName: 'CVV',
    crisisLine: '188',
    textLine: null,
    emergencyNumber: '192',
  },
  { region: 'CA', country: 'Canada', crisisLine: '988', textLine: { number: '988' }, emergencyNumber: '911' },
  { region: 'FR', country: 'France', crisisLine: '3114', textLine: null, emergencyNumber: '112' },
  {
    region: 'DE',
    country: 'Germany',
    lineName: 'TelefonSeelsorge',
    crisisLine: '0800 111 0 111',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'IN',
    country: 'India',
    lineName: 'Tele-MANAS',
    crisisLine: '14416',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'IE',
    country: 'Ireland',
    lineName: 'Samaritans',
    crisisLine: '116 123',
    textLine: { number: '50808', keyword: 'HELLO' },
    emergencyNumber: '112',
  },
  {
    region: 'NL',
    country: 'Netherlands',
    lineName: '113 Zelfmoordpreventie',
    crisisLine: '0800 0113',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'NZ',
    country: 'New Zealand',
    crisisLine: '1737',
    textLine: { number: '1737' },
    emergencyNumber: '111',
  },
  {
    region: 'SG',
    country: 'Singapore',
    lineName: 'Samaritans of Singapore',
    crisisLine: '1767',
    textLine: null,
    emergencyNumber: '995',
  },
  { region: 'ES', country: 'Spain', crisisLine: '024', textLine: null, emergencyNumber: '112' },
  {
    region: 'SE',
    country: 'Sweden',
    lineName: 'Självmordslinjen',
    crisisLine: '90101',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'CH',
    country: 'Switzerland',
    lineName: 'Die Dargebotene Hand',
    crisisLine: '143',
    textLine: null,
    emergencyNumber: '112',
  },
  {
    region: 'GB',
    country: 'United Kingdom',
    lineName: 'Samaritans',
    crisisLine: '116 123',
    textLine: { number: '85258', keyword: 'SHOUT' },
    emergencyNumber: '999',
  },
  unitedStates,
];

export const linesFor = (region: string | null) => crisisLines.find((lines) => lines.region === region);

/** Lists lines for the countries that are not here. */
export const helplineFinderUrl = 'https://findahelpline.com';
