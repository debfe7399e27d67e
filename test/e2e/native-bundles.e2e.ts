import { expect, test } from "@playwright/test";

// A cold native bundle is too slow for `npm test`; `npm run check:dev` selects these by their tag.
for (const platform of ["ios", "android"]) {
  test(`the dev server serves the ${platform} bundle`, { tag: "@native" }, async ({ request }) => {
    const headers = { "expo-platform": platform, accept: "application/expo+json" };
    const manifest = await (await request.get("/", { headers })).json();
    const response = await request.get(manifest.launchAsset.url, { timeout: 0 });

    await expect(response).toBeOK();
    expect((await response.text()).includes(`Platform.${platform}.js`)).toBe(true);
  });
}
