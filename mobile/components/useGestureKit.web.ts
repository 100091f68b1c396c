// Dragging and swiping need Reanimated, which is as large as the rest of the app's screens together.
import { lateModule } from "../hooks/lateModule.web";

export const gestureLibraries = lateModule(() => import("./gestureLibraries"));

export const useGestureKit = (): typeof import("./gestureLibraries") | undefined =>
  gestureLibraries.useExports({ isUrgent: true });
