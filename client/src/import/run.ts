import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';
import type { ImportPlan, ImportSummary } from './plan';

export interface ImportResult extends ImportSummary {
  undo: Undo;
}

export declare function runImport(
  store: ClubStore,
  plan: ImportPlan,
  onProgress?: (share: number) => void,
): Promise<ImportResult>;
