import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { beforeAll, describe, expect, test } from "@jest/globals";
import packageJson from "@/package.json";

/** Returns the native configuration that prebuild would write for `variant`. */
function introspectConfig(variant: string | undefined) {
  const commandArguments = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const config = JSON.parse(
    execFileSync(process.execPath, commandArguments, { env, encoding: "utf8" }),
  );
  const { android, ios } = config._internal.modResults;
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"];
  const getPermissions = (toolsNode?: string) =>
    permissions.filter(({ $ }) => $["tools:node"] === toolsNode).map(({ $ }) => $["android:name"]);
  return {
    config,
    android,
    ios,
    requestedPermissions: getPermissions(),
    removedPermissions: getPermissions("remove"),
  };
}

function readLibraryPermissions() {
  const directories = Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`);
  return [...directories, "modules/store-billing"]
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

describe("the release", () => {
  let release: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    release = introspectConfig(undefined);
  });

  test("keeps only the Android permissions that a feature needs", () => {
    const declaredPermissions = new Set([
      ...release.requestedPermissions,
      ...readLibraryPermissions(),
    ]);
    const keptPermissions = [...declaredPermissions].filter(
      (name) => !release.removedPermissions.includes(name),
    );
    expect(keptPermissions.sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]);
  });

  test.each([
    "android.permission.INTERNET",
    "android.permission.RECORD_AUDIO",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("removes %s from the merged manifest", (permission) => {
    expect(release.removedPermissions).toContain(permission);
  });

  test("has no iOS entitlement", () => {
    expect(release.ios.entitlements).toEqual({});
  });

  test("has no iOS usage description", () => {
    const keys = Object.keys(release.ios.infoPlist);
    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });

  test("runs in the iOS background for audio only", () => {
    expect(release.ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("includes the records in iOS device backups", () => {
    expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("has Korean as its development region", () => {
    expect(release.ios.infoPlist.CFBundleDevelopmentRegion).toBe("ko");
  });

  test("is minified on Android", () => {
    expect(release.android.gradleProperties).toContainEqual({
      type: "property",
      key: "android.enableMinifyInReleaseBuilds",
      value: "true",
    });
  });

  test("has no sitemap route", () => {
    expect(release.config.extra.router.sitemap).toBe(false);
  });
});

describe("the development variant", () => {
  let development: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    development = introspectConfig("development");
  });

  test("has its own application id", () => {
    expect(development.config.android.package).toBe("com.orejita.app.dev");
    expect(development.config.ios.bundleIdentifier).toBe("com.orejita.app.dev");
  });

  test("can reach the bundler", () => {
    expect(development.config.android.blockedPermissions).not.toContain(
      "android.permission.INTERNET",
    );
  });
});
