/** What a widget draws from `startEpochMs` until `endEpochMs`. Texts are final and translated. */
export interface WidgetEntry {
  startEpochMs: number;
  /** Null in the last entry, which holds no temperature. */
  endEpochMs: number | null;
  isLocked: boolean;
  title: string;
  valueText: string;
  sourceText: string;
  ageText: string;
}

/** Decoded by WidgetSnapshot.swift and WidgetSnapshot.kt. */
export interface WidgetSnapshot {
  version: 1;
  entries: WidgetEntry[];
}

export interface WidgetStore {
  /** Writes to the storage shared with the widgets, and reloads them. */
  writeSnapshot(snapshot: WidgetSnapshot): void;
}
