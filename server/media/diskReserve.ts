// Uploads stop while some of the disk is still free, so that the database can go on writing.
import { statfs } from "node:fs/promises";
import { ApiError } from "../http/errors";
import { BYTES_PER_GB } from "../settings";

export class DiskReserve {
  private bytesUnderWay = 0;

  constructor(
    private readonly folder: string,
    private readonly gigabytes: number | undefined,
  ) {}

  /** Throws once the disk is so full that it takes no more uploads. */
  async check(bytesToCome = 0): Promise<void> {
    const { bavail, blocks, bsize } = await statfs(this.folder);
    const reserve =
      this.gigabytes === undefined
        ? Math.min(BYTES_PER_GB, (blocks * bsize) / 10)
        : this.gigabytes * BYTES_PER_GB;
    const free = bavail * bsize;
    // The last uploads may take half of the reserve. Otherwise none would ever reach it, and health would not tell.
    if (free < reserve || free - bytesToCome < reserve / 2)
      throw new ApiError(507, "disk_full", "The server's disk is nearly full, so it takes no more files.");
  }

  /** Sets `bytes` aside while `write` runs, so that uploads which arrive together cannot all count on the same room. */
  async withRoomFor(bytes: number, write: () => Promise<void>): Promise<void> {
    this.bytesUnderWay += bytes;
    try {
      await this.check(this.bytesUnderWay);
      await write();
    } finally {
      this.bytesUnderWay -= bytes;
    }
  }
}
