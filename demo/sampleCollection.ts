// Stores the sample collection in an account, for a first look.
import { addDays } from "../core/dates/day";
import { opOf } from "../core/testing/projects";
import { drawing } from "./drawings";
import { historyFileOf } from "./historyFile";
import { ASSETS, assetWithStory, enginesOf, logbookOf } from "./sampleAssets";
import { projectOn } from "./sampleProject";

/** Answers the ops that it stored, first to last. */
export async function fillWithSamples(owner, today) {
  const on = (days) => addDays(today, days);
  const assets = ASSETS.map((sample, index) => assetWithStory(sample, index, on));
  const project = projectOn(assets[4][0], owner.id, on);
  const [car] = assets[0];
  const history = historyFileOf(
    car,
    assets[0].find(({ kind }) => kind === "activity"),
    owner.id,
    today,
  );
  const photo = (parent, category, caption = "") =>
    opOf("attachment", parent, {
      place: "album",
      mediaType: "image/jpeg",
      authorId: owner.id,
      category,
      caption,
    });
  const covers = assets.map(([asset]) => photo(asset, "final"));
  const photos = [
    ...covers.map((op, index) => [op, drawing(ASSETS[index].fields.type, ASSETS[index].paint)]),
    ...history.files,
    [photo(project[0], "before", "Out of the hedge"), drawing("tractor", "#8b5a38", "#d9d4c7")],
  ];
  const changes = [
    ...assets,
    logbookOf(car, on),
    ...enginesOf(assets[1][0], on),
    project,
    history.ops,
    photos.map(([op]) => op),
    assets.map(([asset], index) => ({ ...asset, op: "edit", fields: { coverPhotoId: covers[index].id } })),
  ];
  await owner.seed(changes);
  for (const [{ id }, bytes] of photos) await owner.upload(id, await bytes);
  return changes.flat();
}
