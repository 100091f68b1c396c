import * as gestureLibraries from "./gestureLibraries";

/** In a browser it is undefined until the libraries have loaded. */
export const useGestureKit = (): typeof gestureLibraries | undefined => gestureLibraries;
