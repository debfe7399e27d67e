import { createContext } from "react";

/** Called on every press of a control, including a press made through a screen reader. */
export const InputListenerContext = createContext<(() => void) | null>(null);
