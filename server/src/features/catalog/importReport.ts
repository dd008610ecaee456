export interface ImportCounts {
  added: number;
  updated: number;
  unchanged: number;
  skipped: number;
}

export interface ImportListener {
  onProgress?: (phase: string, rowCount: number) => void;
  /** `location` is a line, such as `line 12`, or a file name. */
  onBadRow?: (location: string, reason: string) => void;
}

export interface ImportReport {
  counts: ImportCounts;
  reportProgress: (phase: string, rowCount: number) => void;
  skipRow: (location: string, reason: string) => void;
}

export function createImportReport({ onProgress, onBadRow }: ImportListener): ImportReport {
  const counts = { added: 0, updated: 0, unchanged: 0, skipped: 0 };
  return {
    counts,
    reportProgress: (phase, rowCount) => onProgress?.(phase, rowCount),
    skipRow(location, reason) {
      counts.skipped += 1;
      onBadRow?.(location, reason);
    },
  };
}
