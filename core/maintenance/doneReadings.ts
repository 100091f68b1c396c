// The readings that go with marking jobs done.
import type { AssetDetails } from "../assets/assetDetails";
import type { Day } from "../dates/day";
import { meterCountedBy, type Meter } from "../meters/meter";
import type { Job } from "./job";

export interface ReadingToAsk {
  details: AssetDetails;
  meter: Meter;
  /** The job whose entry will hold it. The others on that meter find it by its day. */
  jobId: string;
}

/** Each meter of this asset that one of `jobs` counts by, once, unless it has been read today. */
export const readingsToAsk = (details: AssetDetails, jobs: Job[], today: Day): ReadingToAsk[] =>
  details.meters.flatMap((meter) => {
    const job = jobs.find(
      ({ assetId, schedule }) =>
        assetId === details.asset.id && schedule && meterCountedBy(schedule, details.meters) === meter,
    );
    return job && !meter.readings.some(({ date }) => date === today)
      ? [{ details, meter, jobId: job.id }]
      : [];
  });
