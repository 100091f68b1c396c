/** A file that is written piece by piece, so that it is never all in memory. */
export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}
