import { useNavigation, useRoute, type NativeStackNavigationProp } from "expo-router";
import { useEffect } from "react";

/** Removes the Players below the calling one from the stack, because each holds a native video player. */
export function useCloseEarlierPlayers(): void {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, object | undefined>>>();
  const { key, name } = useRoute();

  useEffect(() => {
    const state = navigation.getState();
    const ownIndex = state.routes.findIndex((route) => route.key === key);
    const routes = state.routes.filter((route, index) => index >= ownIndex || route.name !== name);
    if (routes.length < state.routes.length) {
      navigation.reset({ ...state, routes, index: routes.length - 1 });
    }
  }, [navigation, key, name]);
}
