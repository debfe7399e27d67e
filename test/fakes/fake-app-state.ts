import { AppState, type AppStateStatus } from "react-native";

type Listener = (state: AppStateStatus) => void;

const listeners = new Set<Listener>();

/** Makes the preset's inert AppState mock keep a state and notify its listeners. */
export function resetFakeAppState() {
  listeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
