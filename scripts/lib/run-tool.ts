import { execFile } from "node:child_process";

const DEBIAN_PACKAGES = {
  ffmpeg: "ffmpeg",
  "RHVoice-test": "rhvoice",
  pico2wave: "libttspico-utils",
};
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

type ToolOptions = { input?: string | Uint8Array; env?: Record<string, string> };
type ToolOutput = { stdout: Buffer; stderr: Buffer };

export function runTool(
  tool: keyof typeof DEBIAN_PACKAGES,
  args: string[],
  { input, env }: ToolOptions = {},
): Promise<ToolOutput> {
  const options = {
    encoding: "buffer",
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, ...env },
  } as const;
  return new Promise((resolve, reject) => {
    const child = execFile(tool, args, options, (error, stdout, stderr) => {
      if (error === null) {
        resolve({ stdout, stderr });
      } else if (error.code === "ENOENT") {
        reject(
          new Error(
            `${tool} is not on PATH. Install it (Debian package ${DEBIAN_PACKAGES[tool]}); see docs/voices.md.`,
          ),
        );
      } else {
        reject(new Error(error.message));
      }
    });
    // A tool that exits early closes the pipe; the callback above reports the cause.
    child.stdin?.on("error", () => undefined).end(input);
  });
}
