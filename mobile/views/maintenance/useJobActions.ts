// All that can be done to a job besides marking it done, for its own screen and for its hold menu.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Activity } from "@restoration/core/maintenance/activity";
import {
  chooseDue,
  dateConflictOf,
  dueAfterSkip,
  followLogbook,
  skipOnce,
} from "@restoration/core/maintenance/dueChanges";
import { findExpiry, setNotRenewing } from "@restoration/core/maintenance/expiry";
import type { Job } from "@restoration/core/maintenance/job";
import { isSameRoutine, saveToList } from "@restoration/core/maintenance/ownLists";
import { remove } from "@restoration/core/records/ops";
import type { Committed } from "../../data/commit";
import { showMenu, showToast, type Action } from "../../hooks/prompts";
import { useReadAssetDetails } from "../../hooks/queries/assets";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDelete } from "../../hooks/useDelete";
import { useOfferListChange } from "../../hooks/useOfferListChange";
import { useToday } from "../../hooks/useToday";
import { typePluralLabel } from "../../utils/assetWords";
import { formatNearDay } from "../../utils/format";
import { jobTitle } from "../../utils/jobWords";
import { useMoveDue } from "./useMoveDue";

export function useJobActions(): (details: AssetDetails, job: Job, onDeleted?: () => void) => Action[] {
  const navigation = useNavigation();
  const { listItems } = useAccountRecords();
  const commit = useCommit();
  const askAndDelete = useDelete();
  const moveDue = useMoveDue();
  const offerListChange = useOfferListChange();

  const addToList = async ({ asset }: AssetDetails, activity: Activity): Promise<void> => {
    const list = standardListOf(asset.type, listItems);
    await commit((context) =>
      saveToList(
        context,
        asset.type,
        activity,
        list.find((template) => isSameRoutine(template, activity)),
      ),
    );
    showToast(t`Saved to your list. New assets of this type will have it.`);
    await offerListChange(asset.type, list);
  };

  return (details, job, onDeleted) => {
    const { assetId, title, closed } = job;
    const expiry = findExpiry(details, job);
    if (expiry) {
      const { renewal, certificateId } = expiry;
      return [
        {
          label: t`Edit`,
          icon: "pencil",
          onPress: () => navigation.navigate("ExpiryEdit", { assetId, renewal, certificateId }),
        },
        {
          label: closed ? t`Remind me after all` : t`Not renewing`,
          icon: closed ? "notifications" : "notifications-off",
          onPress: () => commit(() => setNotRenewing(expiry, !closed)),
        },
      ];
    }
    const activity = details.activities.find(({ id }) => id === job.id);
    if (!activity) return [];
    const activityId = activity.id;
    const today = useToday.getState();
    const afterSkip = dueAfterSkip(job, today);
    const types = typePluralLabel(details.asset.type).toLocaleLowerCase();
    const conflict = dateConflictOf(details, activity);
    const counted = conflict && formatNearDay(conflict.logbookDue, today);
    const skip = (date: string): Promise<void> =>
      moveDue((context) => skipOnce(context, details, activity), t`${title} skipped. Next on ${date}`);
    const reopen = (): Promise<Committed> =>
      commit((context) => chooseDue(context, details, activity, today));
    const deleteIt = async (): Promise<void> => {
      const isDeleted = await askAndDelete({
        question: t`Delete “${title}”?`,
        consequence: t`Its past entries stay in the logbook.`,
        rule: () => [remove(activity.record)],
      });
      if (isDeleted) onDeleted?.();
    };
    const actions: (Action | false | null)[] = [
      !closed && {
        label: t`Done earlier, or with details`,
        icon: "create",
        onPress: () => navigation.navigate("EntryEdit", { assetId, activityId }),
      },
      job.dateReason === "estimated" && {
        label: t`Confirm this date`,
        icon: "checkmark",
        onPress: () => commit(() => followLogbook(activity)),
      },
      !!counted && {
        label: t`Go back to its usual date, ${counted}`,
        icon: "return-up-back",
        onPress: () => moveDue(() => followLogbook(activity), t`${title} is due on ${counted}`),
      },
      closed
        ? { label: t`Reopen`, icon: "refresh", onPress: reopen }
        : {
            label: t`Postpone`,
            icon: "time",
            onPress: () => navigation.navigate("Postpone", { assetId, activityId }),
          },
      afterSkip
        ? {
            label: t`Skip this time`,
            icon: "play-skip-forward",
            onPress: () => skip(formatNearDay(afterSkip, today)),
          }
        : null,
      {
        label: t`Edit`,
        icon: "pencil",
        onPress: () => navigation.navigate("ActivityEdit", { assetId, activityId }),
      },
      activity.schedule.kind !== "once" && {
        label: t`Add to my list for ${types}`,
        icon: "list",
        onPress: () => addToList(details, activity),
      },
      { label: t`Delete`, icon: "trash", tone: "danger", onPress: deleteIt },
    ];
    return actions.filter((action) => !!action);
  };
}

export function useJobMenu(): (job: Job) => Promise<void> {
  const readAssetDetails = useReadAssetDetails();
  const actionsOf = useJobActions();
  return async (job) => {
    const details = await readAssetDetails(job.assetId);
    if (details) showMenu(jobTitle(job), actionsOf(details, job));
  };
}
