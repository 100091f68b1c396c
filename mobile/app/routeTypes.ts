// The form of the route table.
import type { JSXElementConstructor } from "react";
import type { IconName } from "../constants/icons";

export interface ViewRoute {
  path: string;
  /** A function, so that a screen's module runs only when the screen is first opened. */
  view: () => JSXElementConstructor<never>;
  isDialog?: boolean;
}

export interface TabsRoute {
  path: string;
  tabs: Record<string, ViewRoute & { title: () => string; icon: IconName }>;
}

export type Route = ViewRoute | TabsRoute;
