import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from '@/src/logging/log';

/** This storage isn't encrypted, so nothing about a patient belongs here. */
interface Settings {
  offline: boolean;
  /** Who signed in last, until she signs out. */
  lastAccount: { nurseId: string; phone: string } | null;
}

export async function readSetting<Name extends keyof Settings>(name: Name): Promise<Settings[Name] | null> {
  return JSON.parse((await AsyncStorage.getItem(name)) ?? 'null') as Settings[Name] | null;
}

/** Never rejects: no setting is worth failing her work for. */
export async function writeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
  await AsyncStorage.setItem(name, JSON.stringify(value)).catch((error: unknown) =>
    logError('setting not saved', error),
  );
}
