import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { z } from 'zod';
import type { Services } from '@/services/Services';

const APPEARANCE_KEY = 'appearance';
const appearanceSchema = z.enum(['dark', 'light', 'system']).catch('dark');

export type Appearance = z.infer<typeof appearanceSchema>;

export interface SettingsStore {
  appearance$: ObservablePrimitive<Appearance>;
  loadSettings(): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
}

export function createSettingsStore({ keyValueStorage }: Services): SettingsStore {
  const appearance$ = observablePrimitive<Appearance>('dark');
  return {
    appearance$,
    async loadSettings() {
      appearance$.set(appearanceSchema.parse(await keyValueStorage.getItem(APPEARANCE_KEY)));
    },
    async setAppearance(appearance) {
      appearance$.set(appearance);
      await keyValueStorage.setItem(APPEARANCE_KEY, appearance);
    },
  };
}
