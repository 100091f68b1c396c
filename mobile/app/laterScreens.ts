// Every screen but the first is loaded after the first paint. All are loaded then, so going offline breaks nothing.
import { createElement, type ComponentProps, type ComponentType, type ReactElement } from "react";
import { create } from "zustand";
import { loadSheetTools } from "../data/sheets/loadSheetTools";
import { reportError } from "../services/crashReports";
import type * as Views from "./laterViews";

const RETRY_MS = 2000;
const TOOLS_DELAY_MS = 1000;
const useLaterViews = create<{ views?: typeof Views }>(() => ({}));

export function loadLaterScreens(): void {
  import("./laterViews")
    .then((views) => useLaterViews.setState({ views }))
    .then(() => new Promise((rested) => setTimeout(rested, TOOLS_DELAY_MS)))
    .then(loadSheetTools)
    .catch((error: unknown) => {
      reportError(error);
      setTimeout(loadLaterScreens, RETRY_MS);
    });
}

/** The view with this name, which draws nothing until it has loaded. */
export function later<Name extends keyof typeof Views>(
  name: Name,
): ComponentType<ComponentProps<(typeof Views)[Name]>> {
  return function LaterView(props): ReactElement | null {
    const view = useLaterViews(({ views }) => views?.[name]);
    return view ? createElement(view as ComponentType, props as object) : null;
  };
}

export type Route = (props: { route: { params?: object } }) => ReactElement;

/** A thin route: it hands its parameters to a view. */
export function route<Params extends object>(View: ComponentType<Params>): Route {
  return function Route({ route: { params } }): ReactElement {
    return createElement(View, params as Params);
  };
}
