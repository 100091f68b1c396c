// Every screen but the first is loaded after the first paint. All are loaded then, so going offline breaks nothing.
import { createElement, type ComponentType, type ReactElement } from "react";
import { gestureKit } from "../components/gestureKit";
import { useIsOpening } from "../data/session";
import { loadSheetTools } from "../data/sheets/loadSheetTools";
import { lateModule } from "../hooks/lateModule";
import type * as Views from "./laterViews";

const REST_MS = 500;
const laterViews = lateModule(() => import("./laterViews"));
const IN_TURN = [laterViews, gestureKit, lateModule(loadSheetTools)];

export async function loadLaterScreens(): Promise<void> {
  for (const { load } of IN_TURN) {
    await load();
    await new Promise((rested) => setTimeout(rested, REST_MS));
  }
}

/** The view with this name, which draws nothing until it has loaded. */
export function later<Name extends keyof typeof Views>(
  name: Name,
  { isUrgent = true } = {},
): (typeof Views)[Name] {
  function LaterView(props: object): ReactElement | null {
    const view: unknown = laterViews.useExports({ isUrgent })?.[name];
    return !useIsOpening() && view ? createElement(view as ComponentType, props) : null;
  }
  return LaterView as never;
}

export type Route = (props: { route: { params?: object } }) => ReactElement;

/** A thin route: it hands its parameters to a view. */
export function route<Params extends object>(View: ComponentType<Params>): Route {
  return function Route({ route: { params } }): ReactElement {
    return createElement(View, params as Params);
  };
}
