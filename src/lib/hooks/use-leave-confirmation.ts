import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";

type LeaveConfirmation = { isPending: boolean; confirmLeave: () => void; cancelLeave: () => void };

/** While `isRequired`, holds any navigation that would remove the route until it is confirmed. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  function confirmLeave(): void {
    setPendingAction(null);
    if (pendingAction !== null) navigation.dispatch(pendingAction);
  }

  return {
    isPending: pendingAction !== null,
    confirmLeave,
    cancelLeave: () => setPendingAction(null),
  };
}
