import Constants from "expo-constants";
import { Platform } from "react-native";
import { useServices } from "@/src/lib/contexts/services-context";
import { getLogText } from "@/src/lib/logger";

/** Returns a function that opens the share sheet with the log. It needs no records. */
export function useShareLog(): () => Promise<void> {
  const { backupFiles } = useServices();

  return function shareLog() {
    const header = `Orejita ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
    const text = `${header}\n${getLogText()}\n`;
    return backupFiles.shareFile({ name: "orejita-log.txt", mimeType: "text/plain", text });
  };
}
