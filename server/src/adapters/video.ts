export type TranscodeResult =
  | { outcome: 'transcoded'; durationSeconds: number | null; frameImage: Buffer }
  | { outcome: 'unreadable' | 'too_long'; durationSeconds: number | null };

export interface VideoTranscoder {
  /**
   * Writes an MP4 that phones can stream to `outputPath`. A fault of the source is an `outcome`;
   * the promise rejects only for a fault of this host. `durationSeconds` is null when unknown.
   */
  transcodeVideo: (sourcePath: string, outputPath: string) => Promise<TranscodeResult>;
}
