// Writes a zip one file at a time, so that only that file is ever in memory.
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/** A plain zip ends at 4 GB and 65,535 files, and fflate does not say when it is past them. */
const PART_LIMITS = { bytes: 3_900_000_000, files: 65_000 };

interface Part {
  zip: Zip;
  sink: ByteSink;
  chunks: Uint8Array[];
  bytes: number;
  files: number;
}

export class ZipWriter {
  private part: Part | undefined;
  private parts = 0;

  /** `open` is called again, with the next number, for what does not fit in one zip. */
  constructor(
    private readonly open: (part: number) => Promise<ByteSink>,
    private readonly limits = PART_LIMITS,
  ) {}

  async add(path: string, bytes: Uint8Array, { compresses = false } = {}): Promise<void> {
    const { part: current, limits } = this;
    if (current && (current.bytes + bytes.length > limits.bytes || current.files >= limits.files))
      await this.finish();
    const part = (this.part ??= await this.start());
    const file = compresses ? new ZipDeflate(path, { level: 3 }) : new ZipPassThrough(path);
    part.zip.add(file);
    file.push(bytes, true);
    part.files++;
    await this.flush(part);
  }

  async finish(): Promise<void> {
    const { part } = this;
    if (!part) return;
    this.part = undefined;
    part.zip.end();
    await this.flush(part);
    await part.sink.finish();
  }

  private async start(): Promise<Part> {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    });
    return { zip, chunks, sink: await this.open(++this.parts), bytes: 0, files: 0 };
  }

  private async flush(part: Part): Promise<void> {
    for (const chunk of part.chunks.splice(0)) {
      part.bytes += chunk.length;
      await part.sink.write(chunk);
    }
  }
}
