// How navigators look and move.
import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { StackNavigationOptions } from "@react-navigation/stack";
import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "styled-components/native";
import { Icon } from "../components/Icon";
import type { IconName } from "../constants/icons";
import { FONT } from "../constants/theme";

const TAB_BAR_HEIGHT = 58;

// Without a height, a card in a browser grows with its content and never scrolls.
export const CARD: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
export const DIALOG: StackNavigationOptions = { presentation: "transparentModal", animation: "none" };

export function useNavigationTheme(): Theme {
  const { link, page, bar, text, hairline, dangerText } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: link,
        background: page,
        card: bar,
        text,
        border: hairline,
        notification: dangerText,
      },
    }),
    [link, page, bar, text, hairline, dangerText],
  );
}

export function useTabOptions(): BottomTabNavigationOptions {
  const { meta, dangerText, bar } = useTheme();
  return {
    headerShown: false,
    tabBarInactiveTintColor: meta,
    // Six labels have no room to grow. iOS shows a large one when its tab is held.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
    tabBarLabelStyle: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 15, fontWeight: "normal" },
    tabBarItemStyle: { minWidth: 0 },
    tabBarBadgeStyle: {
      backgroundColor: dangerText,
      color: bar,
      fontFamily: FONT.bold,
      fontSize: 11,
      fontWeight: "normal",
    },
  };
}

export const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Icon name={icon} size={24} colour={focused ? "link" : "meta"} />,
});
