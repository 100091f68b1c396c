// A phone with the app's own file transfers, a clock that can be wrong, and a link that can fail at any request.
import { Transfers } from "../../data/files/transfers";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../phone";

const HOUR = 3_600_000;

export const loseRequest = () => Promise.reject(new ApiFailure("unreachable", 0));
export const loseReply = (send) => send().then(loseRequest);

export const ignoring =
  (...codes) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

export class FlakyPhone extends Phone {
  /** Its clock was changed, and it has not finished a sync since. */
  isClockWrong = false;
  private transfers;
  private faults = [];

  constructor(
    readonly name,
    client,
    private readonly clock,
  ) {
    super(client);
    this.now = () => clock.time;
  }

  setClockOff(hours) {
    this.now = () => this.clock.time + hours * HOUR;
    this.isClockWrong = true;
  }

  get api() {
    const overLink =
      (call) =>
      (...request) => {
        this.clock.time++;
        const send = () => call(...request);
        const fault = this.faults.shift();
        return fault ? fault(send) : send();
      };
    return Object.fromEntries(Object.entries(super.api).map(([name, call]) => [name, overLink(call)]));
  }

  async restart() {
    await super.restart();
    const { db, api, files, attachmentFiles } = this;
    const withoutTimers = { run: () => this.sync(), runIn: () => undefined };
    this.transfers = new Transfers({ db, api, files, isOnline: () => true }, attachmentFiles, withoutTimers);
    db.onChange((changed) => this.transfers.noteChange(changed));
  }

  async sync() {
    await super.sync();
    this.isClockWrong = false;
  }

  async syncWithFiles() {
    await this.sync();
    await this.transfers.run();
  }

  /** After `goodRequests`, `fault` is given the function that sends the next one. */
  async syncWithFault(goodRequests, fault) {
    this.faults = [...Array(goodRequests), fault];
    await this.syncWithFiles().catch(ignoring("unreachable", "signed_out"));
    this.faults = [];
  }

  get syncState() {
    return this.db.state.getState().syncState;
  }
}
