export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  removeItem: (key: string) => Promise<void>;
};

/** Every function that asks the store rejects with a `StoreError`, and then changes nothing. */
export type Entitlements = {
  /** Resolves to the stored unlock flag, without asking the store. */
  isUnlocked: () => Promise<boolean>;
  /** Updates the unlock flag from the store, without a prompt, and resolves to it. */
  refresh: () => Promise<boolean>;
  purchase: () => Promise<"purchased" | "pending">;
  /** Resolves to true if the store account owns the course. It may prompt for a sign-in. */
  restore: () => Promise<boolean>;
  /** Resolves to the price as the store formats it. */
  getPrice: () => Promise<string>;
  /** Reports an approved payment or a refund. Returns the function that unsubscribes. */
  subscribe: (onStoreUpdate: () => void) => () => void;
};

export type Reminder = { date: Date; title: string; body: string };
export type ReminderPermission = "granted" | "denied";

export type ReminderScheduler = {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  replaceSchedule: (reminders: Reminder[]) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export type PickedFile = { sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type BackupFileAccess = {
  /** Resolves when the share sheet closes, whether or not the learner saved the file. */
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  /** Resolves to `null` if the learner cancels. */
  pickFile: () => Promise<PickedFile | null>;
};

export type Services = {
  storage: KeyValueStorage;
  entitlements: Entitlements;
  reminders: ReminderScheduler;
  backupFiles: BackupFileAccess;
};
