// Tells React Navigation each screen's parameters, from the route table.
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { JSXElementConstructor } from "react";
import type { HomeParams } from "./HomeTabs";
import type { ROUTES } from "./routes";
import type { WelcomeParams } from "./WelcomeNavigator";

type PropsOf<Route> = [Route] extends [{ view: () => JSXElementConstructor<infer Props> }] ? Props : never;
type ParamsOf<Route> = Route extends { tabs: infer Tabs }
  ? PropsOf<Tabs[keyof Tabs]> & { screen?: keyof Tabs }
  : PropsOf<Route>;
type OrNone<Params> = unknown extends Params
  ? undefined
  : object extends Params
    ? Params | undefined
    : Params;
type RouteParams = { [Name in keyof typeof ROUTES]: OrNone<ParamsOf<(typeof ROUTES)[Name]>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams, WelcomeParams {
      Home: NavigatorScreenParams<HomeParams> | undefined;
    }
  }
}
