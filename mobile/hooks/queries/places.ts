import { assetKind } from "@restoration/core/assets/asset";
import { readPlaces, type Place } from "../../data/queries/places";
import { useLiveQuery } from "./liveQuery";

export const usePlaces = (): Place[] | undefined =>
  useLiveQuery({ key: ["places"], dependsOn: [assetKind], read: readPlaces });
