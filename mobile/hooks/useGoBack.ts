import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back, or to the first screen when a link or a notification left nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate("Home");
  }, [navigation]);
}
