import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

const LEAVE_DELAY_MS = 200;

/** A screen learns late that it has been left, so that drawing it once more does not hold up the next. */
export function useIsInView(): boolean {
  const navigation = useNavigation();
  const [isInView, setInView] = useState(navigation.isFocused);
  useEffect(() => {
    let leaving: ReturnType<typeof setTimeout>;
    const follow = (): void => {
      clearTimeout(leaving);
      if (navigation.isFocused()) setInView(true);
      else leaving = setTimeout(() => setInView(false), LEAVE_DELAY_MS);
    };
    follow();
    const stops = [navigation.addListener("focus", follow), navigation.addListener("blur", follow)];
    return () => {
      clearTimeout(leaving);
      for (const stop of stops) stop();
    };
  }, [navigation]);
  return isInView;
}
