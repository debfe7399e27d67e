const RELEASE_ENTRY = "/index.tsx";

/** Returns one message for each reason that a bundle with these `sources` must not ship. */
export function findSourceErrors(sources: string[]): string[] {
  const errors = sources
    .filter((source) => /^\/(dev|test)\//.test(source))
    .map((source) => `${source} is development code`);
  // A change in the format of `sources` would otherwise make every bundle pass.
  return sources.includes(RELEASE_ENTRY) ? errors : [...errors, `${RELEASE_ENTRY} is missing`];
}

/** Returns the project-relative directory of each package that has a file in `sources`. */
export function getPackageDirectories(sources: string[]): string[] {
  const directories = sources.flatMap(
    (source) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
  );
  return [...new Set(directories)];
}
