import { expect, test as baseTest } from "@playwright/test";

/** Returns true for the page, its bundle, the bundled assets, and data that the page holds. */
function isAppFile(url: URL, resourceType: string, previewUrl?: string) {
  if (url.protocol === "data:" || url.protocol === "blob:") return true;
  const isBundled = url.pathname.endsWith(".bundle") || url.pathname.startsWith("/assets/");
  return url.origin === previewUrl && (resourceType === "document" || isBundled);
}

/** Fails a test whose page warns, throws, or requests anything but the app's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    page.on("pageerror", (error) => problems.push(`Page error: ${error.stack || error.message}`));
    page.on("request", (request) => {
      if (!isAppFile(new URL(request.url()), request.resourceType(), baseURL)) {
        problems.push(`Request: ${request.url()}`);
      }
    });
    page.on("websocket", (socket) => problems.push(`WebSocket: ${socket.url()}`));

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
