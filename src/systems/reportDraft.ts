import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Services } from '@/services/Services';
import { readStoredValue } from '@/systems/storedValues';
import { runBestEffort } from '@/utils/runBestEffort';

const DRAFT_KEY = 'reportDraft';

const draftSchema = z.object({
  message: z.string(),
  contact: z.string(),
  hasDeviceInfo: z.boolean(),
  /** Describes the crash that led to the report. */
  errorSummary: z.string().nullable(),
});

export type ReportDraft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: ReportDraft = {
  message: '',
  contact: '',
  hasDeviceInfo: false,
  errorSummary: null,
};

export interface ReportDraftStore {
  draft$: ObservablePrimitive<ReportDraft>;
  loadDraft(): Promise<void>;
  updateDraft(changes: Partial<ReportDraft>): void;
  clearDraft(): void;
}

export function createReportDraftStore({ keyValueStorage }: Services): ReportDraftStore {
  const draft$ = observablePrimitive(EMPTY_DRAFT);
  const runSerially = pLimit(1);

  function updateDraft(changes: Partial<ReportDraft>): void {
    draft$.set({ ...draft$.peek(), ...changes });
    void runBestEffort('store the report draft', () =>
      runSerially(() => keyValueStorage.setItem(DRAFT_KEY, JSON.stringify(draft$.peek())))
    );
  }

  return {
    draft$,
    async loadDraft() {
      draft$.set((await readStoredValue(keyValueStorage, DRAFT_KEY, draftSchema)) ?? EMPTY_DRAFT);
    },
    updateDraft,
    clearDraft: () => updateDraft(EMPTY_DRAFT),
  };
}
