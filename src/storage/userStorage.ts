import AsyncStorage from '@react-native-async-storage/async-storage';

const USERS_PREFIX = 'planloom/users/';

export type StorageEntry = [key: string, value: string];

/** The part of AsyncStorage under one key prefix. */
export interface ScopedStorage {
  readEntries(): Promise<StorageEntry[]>;
  writeEntries(entries: StorageEntry[]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}

function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function getUserStorage(userId: string, scope: string): ScopedStorage {
  const prefix = `${getUserPrefix(userId)}${scope}/`;
  return {
    async readEntries() {
      try {
        const keys = await listKeys(prefix);
        const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
        return entries.map(([key, value]) => [key.slice(prefix.length), value ?? '']);
      } catch (error) {
        // Unreadable storage must not keep the app from starting.
        console.warn(`Cannot read the storage scope ${scope}`, error);
        return [];
      }
    },
    writeEntries: (entries) =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [prefix + key, value])),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
  };
}

/** Deletes the stored data of every user but `retainedUserId`. */
export async function deleteUserStorage(retainedUserId?: string): Promise<void> {
  const keys = (await listKeys(USERS_PREFIX)).filter(
    (key) => !retainedUserId || !key.startsWith(getUserPrefix(retainedUserId)),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
