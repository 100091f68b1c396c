// Every screen but the Collection. In a browser, this is the second script.
export { DueAhead, DueView } from "../views/due/DueView";
export { ProjectsView } from "../views/projects/ProjectsView";
export { SettingsView } from "../views/settings/SettingsView";
export { ROUTES } from "./routes";
export { WelcomeNavigator } from "./WelcomeNavigator";
