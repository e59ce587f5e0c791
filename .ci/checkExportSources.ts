/** Fails if the source maps of the export in the given directory list a development or test module. */
import assert from "node:assert";
import { globSync, readFileSync } from "node:fs";

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\//;

const exportDirectory = process.argv[2];
const sources: string[] = globSync(`${exportDirectory}/**/*.map`).flatMap(
  (mapPath) => JSON.parse(readFileSync(mapPath, "utf8")).sources,
);

// Guards against a change in the form of the paths, which would let the next check pass on anything.
assert(
  sources.includes("/src/registerApp.tsx"),
  `no source map in ${exportDirectory} lists /src/registerApp.tsx`,
);
assert.deepEqual(
  sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
  [],
  `${exportDirectory} contains development modules`,
);
console.log(`${exportDirectory}: ${sources.length} modules, none from dev/`);
