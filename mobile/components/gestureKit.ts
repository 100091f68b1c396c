// Dragging and swiping need Reanimated, which is as large as the rest of the app's screens together.
import { lateModule } from "../hooks/lateModule";

export const gestureKit = lateModule(() => import("./gestureLibraries"));
