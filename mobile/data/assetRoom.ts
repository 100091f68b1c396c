// Whether the plan has room for one more asset.
import { hasRoom } from "@restoration/core/plans/plan";
import type { LocalDatabase } from "./database/localDatabase";
import { readActiveCount } from "./queries/collection";

export async function hasRoomForAsset(db: LocalDatabase, { freed = 0 } = {}): Promise<boolean> {
  // The count comes first, since the plan is not known until the database has opened.
  const count = await db.use(readActiveCount);
  return hasRoom(db.state.getState().syncState.subscription.assetLimit, count - freed);
}
