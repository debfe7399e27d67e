import type { ConfigContext, ExpoConfig } from "expo/config";

/** Declared by the project template or by a library, and needed by no feature. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From firebase-messaging and the install referrer, which expo-notifications links.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From ShortcutBadger, which expo-notifications links.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

type Config = Partial<ExpoConfig>;

function buildReleaseConfig(config: Config): Config {
  const blockedPermissions = ["android.permission.INTERNET", ...UNUSED_PERMISSIONS];
  return { ...config, android: { ...config.android, blockedPermissions } };
}

/** Installs beside the release, and keeps INTERNET to reach the bundler. */
function buildDevelopmentConfig(config: Config): Config {
  return {
    ...config,
    name: `${config.name} Dev`,
    scheme: `${config.slug}-dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: {
      ...config.android,
      package: `${config.android?.package}.dev`,
      blockedPermissions: UNUSED_PERMISSIONS,
    },
  };
}

/** Extends app.json for the variant that APP_VARIANT names. The default is the release. */
export default function buildAppConfig({ config }: ConfigContext): Config {
  const isDevelopment = process.env.APP_VARIANT === "development";
  return isDevelopment ? buildDevelopmentConfig(config) : buildReleaseConfig(config);
}
