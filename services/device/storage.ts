import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/storage';

export const storage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
