import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactElement } from "react";
import type { Routes } from "../constants/routes";
import type { Workspace } from "../data/workspace";
import { usePrompts } from "../hooks/prompts";
import { queryClientFor } from "../hooks/useRecords";
import { WorkspaceContext } from "../hooks/useWorkspace";
import { AssetTabs } from "./AssetTabs";
import { HomeTabs } from "./HomeTabs";
import { later, loadLaterScreens, route, type Route } from "./laterScreens";
import { DOCUMENT_TITLE, LINKING } from "./linking";
import { CARD, SHEET, useNavigationTheme } from "./navigationLook";
import { ProjectTabs } from "./ProjectTabs";

type Screens = Partial<Record<keyof Routes, Route>>;

const CARDS: Screens = {
  Home: HomeTabs,
  Asset: route(AssetTabs),
  AssetNew: route(later("AssetNewView")),
  AssetEdit: route(later("AssetEditView")),
  Logbook: route(later("LogbookView")),
  Paper: route(later("PaperView")),
  Dossier: route(later("DossierView")),
  Complaints: route(later("ComplaintsView")),
  InsuranceSchedule: route(later("InsuranceScheduleView")),
  ImportAssets: route(later("ImportAssetsView")),
  ImportHistory: route(later("ImportHistoryView")),
  Export: route(later("ExportView")),
  Job: route(later("JobView")),
  FirstDates: route(later("FirstDatesView")),
  Photo: route(later("PhotoView")),
  LinkReference: route(later("LinkReferenceView")),
  Project: route(ProjectTabs),
  Contributors: route(later("ContributorsView")),
  InvoiceEdit: route(later("InvoiceEditView")),
  Plan: route(later("PlanView")),
  DeleteAccount: route(later("DeleteAccountView")),
  NotSaved: route(later("NotSavedView")),
  RecentlyDeleted: route(later("RecentlyDeletedView")),
  Reminders: route(later("RemindersView")),
  StandardLists: route(later("StandardListsView")),
};

const SHEETS: Screens = {
  FactEdit: route(later("FactEditView")),
  EntryEdit: route(later("EntryEditView")),
  ActivityEdit: route(later("ActivityEditView")),
  Postpone: route(later("PostponeView")),
  Renew: route(later("RenewView")),
  ExpiryEdit: route(later("ExpiryEditView")),
  LayUp: route(later("LayUpView")),
  Meter: route(later("MeterView")),
  TemplateEdit: route(later("TemplateEditView")),
  ProjectNew: route(later("ProjectNewView")),
  ProjectEdit: route(later("ProjectEditView")),
  ComponentEdit: route(later("ComponentEditView")),
  TaskEdit: route(later("TaskEditView")),
  TimeEdit: route(later("TimeEditView")),
  NoteEdit: route(later("NoteEditView")),
  PartEdit: route(later("PartEditView")),
  VendorEdit: route(later("VendorEditView")),
};

// Long enough for the collection to be drawn first.
const LOAD_DELAY_MS = 250;
const Stack = createStackNavigator<Routes>();

const screensOf = (screens: Screens): ReactElement[] =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof Routes} component={component} />
  ));

export function SignedInNavigator({ workspace }: { workspace: Workspace }): ReactElement {
  const [queryClient] = useState(() => queryClientFor(workspace.store));
  const theme = useNavigationTheme();
  const depth = useRef(Infinity);
  // An Undo belongs to the screen that offered it, and must not cover the controls of one opened over it.
  const clearWay = (state?: { index: number }): void => {
    const { toast } = usePrompts.getState();
    if (toast?.actions && (state?.index ?? 0) > depth.current) usePrompts.setState({ toast: null });
    depth.current = state?.index ?? 0;
  };
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    void workspace.store.use(async () => (timer = setTimeout(loadLaterScreens, LOAD_DELAY_MS)));
    return () => clearTimeout(timer);
  }, [workspace]);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          theme={theme}
          linking={LINKING}
          documentTitle={DOCUMENT_TITLE}
          onStateChange={clearWay}
        >
          <Stack.Navigator screenOptions={CARD}>
            {screensOf(CARDS)}
            <Stack.Group screenOptions={SHEET}>{screensOf(SHEETS)}</Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
