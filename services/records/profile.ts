// The profile as one object. Until a field's record has been pulled, what sign-in said of it stands in.
import type { Profile } from '@middlewater/core/records/profile';
import { shallow } from 'zustand/vanilla/shallow';

import { validated, type Edits } from './edits';
import type { Layers } from './layers';
import { haveSameItems } from './shelves';
import type { Vault } from './vault';

export const signInProfileName = 'profile';

export function createProfile(vault: Vault, layers: Layers, edits: Edits, stored: Partial<Profile> = {}) {
  let atSignIn = stored;
  let latest: Partial<Profile> = {};
  let readFrom: unknown[] = [];

  function profile() {
    const records = layers.view.shelves.list('profile');
    if (haveSameItems(readFrom, [records, atSignIn])) return latest;
    readFrom = [records, atSignIn];
    const fields = records.map(({ key, data }) => [key, data.value]);
    const fresh: Partial<Profile> = { ...atSignIn, ...Object.fromEntries(fields) };
    if (!shallow(latest, fresh)) latest = fresh;
    return latest;
  }

  return {
    profile,

    /** Saves the fields that differ, and none if any is invalid. */
    async saveProfile(partial: Partial<Profile>) {
      const known: Record<string, unknown> = profile();
      const changed = Object.entries(partial)
        .filter(([field, value]) => value !== undefined && !shallow(value, known[field]))
        // The name ends Onboarding, so it must not be stored without the rest.
        .sort(([one], [other]) => Number(one === 'displayName') - Number(other === 'displayName'));
      for (const [field, value] of changed) validated('profile', field, { value });
      for (const [field, value] of changed) await edits.save('profile', field, { value });
    },

    async keepSignInProfile(fields: Partial<Profile>) {
      const merged = { ...atSignIn, ...fields };
      await vault.write(signInProfileName, merged);
      atSignIn = merged;
      layers.state.setState({});
    },
  };
}
