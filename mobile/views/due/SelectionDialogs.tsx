// The dialogs that act on the assets selected in Due.
import { plural, t } from "@lingui/core/macro";
import { assetKind, type Asset } from "@restoration/core/assets/asset";
import { setPlace } from "@restoration/core/maintenance/rounds";
import { useState, type ComponentType, type ReactElement } from "react";
import * as z from "zod";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { FormDialog } from "../../components/form/Form";
import type { AssetChores } from "../../data/queries/dueChores";
import { showToast } from "../../hooks/prompts";
import { useReadAssetDetails, useReadAssets } from "../../hooks/queries/assets";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { textInput } from "../../utils/inputs";
import { PlaceField } from "../asset/PlaceField";
import { LayUpForm } from "../maintenance/LayUpView";
import { PostponeForm } from "../maintenance/PostponeView";
import { stopSelecting, useSelection } from "./selection";

interface Props {
  selected: AssetChores[];
}

/** In a browser, a reload forgets the selection. */
const withSelection = (Form: ComponentType<Props>) =>
  function SelectionDialog(): ReactElement {
    const goBack = useGoBack();
    const [selected] = useState(() => [...(useSelection.getState()?.values() ?? [])]);
    if (selected.length) return <Form selected={selected} />;
    return (
      <Dialog title={t`Nothing is selected`} onClose={goBack}>
        <EmptyState message={t`In Due, tap Select and choose the assets.`} />
      </Dialog>
    );
  };

function useReadSelected(selected: AssetChores[]): () => Promise<Asset[]> {
  const readAssets = useReadAssets();
  return async () => {
    const ids = new Set(selected.map(({ id }) => id));
    return (await readAssets()).filter(({ id }) => ids.has(id));
  };
}

function LayUpSelected({ selected }: Props): ReactElement {
  return (
    <LayUpForm
      title={plural(selected.length, { one: "Lay up # asset", other: "Lay up # assets" })}
      explanation={t`Start-ups and rides are paused until that day, when they come due. Renewals, inspections and storage jobs go on.`}
      assets={selected.map(({ card }) => card)}
      readAssets={useReadSelected(selected)}
      onSaved={stopSelecting}
    />
  );
}

function PostponeSelected({ selected }: Props): ReactElement {
  const readDetails = useReadAssetDetails();
  const withChores = selected.filter(({ chores }) => chores.length);
  return (
    <PostponeForm
      jobs={withChores.flatMap(({ chores }) => chores)}
      readAssets={async () => {
        const assets = await Promise.all(withChores.map(({ id }) => readDetails(id)));
        return assets.filter((details) => !!details);
      }}
      onSaved={stopSelecting}
    />
  );
}

function PlaceSelected({ selected }: Props): ReactElement {
  const commit = useCommit();
  const readSelected = useReadSelected(selected);
  const [place = "", ...otherPlaces] = new Set(selected.map(({ card }) => card.keptAt));
  const draft = useDraft(z.object({ keptAt: textInput(assetKind.shape.keptAt) }), {
    keptAt: otherPlaces.length ? "" : place,
  });
  const save = async ({ keptAt }: { keptAt: string }): Promise<void> => {
    // The field starts empty for assets in different places, which must not lose them.
    if (isUntouched(draft, "keptAt")) return;
    const assets = await readSelected();
    const { undo } = await commit(() => setPlace(assets, keptAt));
    stopSelecting();
    showToast(keptAt ? t`Now kept at ${keptAt}` : t`Place removed.`, [{ label: t`Undo`, onPress: undo }]);
  };
  return (
    <FormDialog
      title={plural(selected.length, { one: "Set the place of # asset", other: "Set the place of # assets" })}
      draft={draft}
      onSave={save}
    >
      <PlaceField submits />
    </FormDialog>
  );
}

export const LayUpSelectedView = withSelection(LayUpSelected);
export const PostponeSelectedView = withSelection(PostponeSelected);
export const PlaceSelectedView = withSelection(PlaceSelected);
