// An owner's standard list is the built-in one with their own records laid over it.
import { assetType, type AssetType } from "../assets/asset";
import { flag } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import { create, edit, IN_ACCOUNT, isSameValue, remove, type Op, type RuleContext } from "../records/ops";
import { compareText, fold } from "../text/fold";
import { noticeWithinInterval, routineOf, routineShape, type Routine } from "./activity";
import { isSeasonal, seasonStartIn } from "./seasons";
import { STANDARD_LISTS, type StandardKey } from "./standardLists";

/** An addition or, with a standardKey, the replacement or removal of a built-in activity. */
export const listItemKind = defineKind({
  name: "listItem",
  parents: ["account"],
  rules: [noticeWithinInterval],
  shape: { assetType, ...routineShape, removed: flag },
});
export type ListItem = Item<typeof listItemKind>;

export type Template = Routine & {
  item?: ListItem;
  /** For a seasonal job, the month and day on which it is first due. */
  seasonStart?: string;
};

export const templateKeyOf = ({ standardKey, item }: Template): string | undefined => standardKey || item?.id;

export function standardList(
  type: AssetType,
  items: ListItem[],
  titleOf: (key: StandardKey) => string,
  region: string,
): Template[] {
  const list = new Map<string, Template>();
  for (const [key, schedule, ...traits] of STANDARD_LISTS[type]) {
    const has = (trait: string): boolean => (traits as string[]).includes(trait);
    list.set(key, {
      title: titleOf(key),
      schedule,
      critical: has("critical"),
      notifyDaysBefore: null,
      pausesInLayUp: has("running"),
      standardKey: key,
    });
  }
  const own = items.filter((item) => item.assetType === type);
  for (const item of own.sort((a, b) => compareText(a.record.created, b.record.created))) {
    list.set(item.standardKey || item.id, { ...routineOf(item), item });
  }
  return [...list.values()]
    .filter(({ item }) => !item?.removed)
    .map((template) =>
      isSeasonal(template) ? { ...template, seasonStart: seasonStartIn(region) } : template,
    );
}

export const isSameRoutine = (a: Routine, b: Routine): boolean =>
  (!!a.standardKey && a.standardKey === b.standardKey) || fold(a.title) === fold(b.title);

/** What a list would add to an asset that already has `activities`. */
export const additionsFrom = (list: Template[], activities: Routine[]): Template[] =>
  list.filter((template) => !activities.some((activity) => isSameRoutine(activity, template)));

export function saveToList(
  context: RuleContext,
  type: AssetType,
  routine: Routine,
  replaces?: Template,
): Op[] {
  // A meter belongs to one asset.
  const { meterId, ...schedule } = routine.schedule;
  const fields = { ...routineOf(routine), schedule, standardKey: replaces?.standardKey ?? "" };
  if (replaces?.item) return edit(listItemKind, { ...replaces.item, ...routineOf(replaces) }, fields);
  if (replaces && isSameValue(fields, routineOf(replaces))) return [];
  return [create(listItemKind, context.newId(), IN_ACCOUNT, { assetType: type, ...fields })];
}

export function removeFromList(context: RuleContext, type: AssetType, template: Template): Op[] {
  const { item } = template;
  if (item) return item.standardKey ? edit(listItemKind, item, { removed: true }) : [remove(item.record)];
  return [
    create(listItemKind, context.newId(), IN_ACCOUNT, {
      assetType: type,
      ...routineOf(template),
      removed: true,
    }),
  ];
}

export const resetList = (type: AssetType, items: ListItem[]): Op[] =>
  items.filter((item) => item.assetType === type).map((item) => remove(item.record));
