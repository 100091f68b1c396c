// A browser has its own pinch to zoom.
export { Fragment as Zoomable } from "react";
