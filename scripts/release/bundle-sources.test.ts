import { expect, test } from "@jest/globals";
import { findSourceErrors, getPackageDirectories } from "./bundle-sources";

test.each(["/dev/fake-entitlements.ts", "/test/fakes/fake-storage.ts"])(
  "a bundle with %s is rejected",
  (source) => {
    expect(findSourceErrors(["/index.tsx", source])).toEqual([`${source} is development code`]);
  },
);

test("a package's own dev directory is accepted", () => {
  expect(findSourceErrors(["/index.tsx", "/node_modules/expo/dev/index.js"])).toEqual([]);
});

test("a bundle without the release entry is rejected", () => {
  expect(findSourceErrors(["/src/app-root.tsx"])).toEqual(["/index.tsx is missing"]);
});

test("each source belongs to its innermost package, which is listed once", () => {
  const sources = [
    "/index.tsx",
    "/node_modules/a/x.js",
    "/node_modules/a/lib/y.js",
    "/node_modules/a/node_modules/@b/c/z.js",
  ];
  expect(getPackageDirectories(sources)).toEqual([
    "node_modules/a",
    "node_modules/a/node_modules/@b/c",
  ]);
});
