// All that users made in a run, and what they let go. It shares no code with core.

/** Each paragraph, short value and file name is one marker, such as <12>. */
export const markersIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];

/** The order of two writes is unknown if either phone's clock had been changed since it last synced. */
const mayBeNewer = (write, other) => write.number > other.number || write.isClockWrong || other.isClockWrong;

export class WorkLog {
  private readonly writes = new Map();
  private readonly released = new Set();

  private add(phone, details) {
    const number = this.writes.size;
    const marker = `<${number}>`;
    this.writes.set(marker, { marker, number, author: phone.name, ...details });
    return marker;
  }

  paragraph(phone) {
    return this.add(phone, { type: "paragraph" });
  }

  /** Values with the same `field`, which names the record too, replace each other. */
  value(phone, field?) {
    return this.add(phone, { type: "value", field, isClockWrong: phone.isClockWrong });
  }

  async file(phone, bytesFor) {
    const marker = this.add(phone, { type: "file" });
    return Object.assign(this.writes.get(marker), { bytes: await bytesFor(marker) });
  }

  /** Null bytes are those of a file that could not be opened. */
  isIntact(marker, bytes) {
    return !!bytes && this.writes.get(marker).bytes.equals(bytes);
  }

  readonly isText = (marker) => this.writes.get(marker).type !== "file";
  readonly authorOf = (marker) => this.writes.get(marker).author;

  /** These need not be found any more. */
  release(markers) {
    for (const marker of markers) this.released.add(marker);
  }

  /** What was neither found, nor released, nor replaced by a newer value that was. */
  lost(found) {
    const writes = [...this.writes.values()];
    const isAccountedFor = ({ marker }) => found.has(marker) || this.released.has(marker);
    const isReplaced = (write) =>
      write.field &&
      writes.some(
        (other) => other.field === write.field && isAccountedFor(other) && mayBeNewer(other, write),
      );
    return writes
      .filter((write) => !isAccountedFor(write) && !isReplaced(write))
      .map(({ type, marker, author }) => `${type} ${marker} by ${author}`);
  }
}
