// Lays out dist/ for the concrete-jobs command. The workspaces are not published, so their code is
// bundled; every other import must be among the root package's dependencies.
import { build } from "esbuild";
import { cpSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { root, run } from "./prepare.mjs";

/** @param {string} folder @returns {[string, string][]} */
function dependenciesOf(folder) {
  const { dependencies } = JSON.parse(readFileSync(join(root, folder, "package.json"), "utf8"));
  return Object.entries(dependencies).filter(([name]) => !name.startsWith("@concrete/"));
}

const declared = new Map(dependenciesOf("."));
for (const [name, version] of ["apps/api", "packages/database", "packages/domain"].flatMap(dependenciesOf)) {
  if (declared.get(name) !== version)
    throw new Error(`Add ${name}@${version} to the root package's dependencies.`);
}

run("npx", ["turbo", "run", "build", "--output-logs=errors-only"]);
const dist = join(root, "dist");
rmSync(dist, { recursive: true, force: true });
await build({
  entryPoints: {
    "api/bin/cli": join(root, "apps/api/dist/cli.js"),
    // The server runs this one as a process of its own.
    "modules/import/reader/main": join(root, "apps/api/dist/modules/import/reader/main.js"),
  },
  outdir: dist,
  bundle: true,
  keepNames: true,
  platform: "node",
  format: "esm",
  external: [...declared.keys()],
});
// The server finds these two relative to its own file.
cpSync(join(root, "packages/database/migrations"), join(dist, "api/migrations"), { recursive: true });
cpSync(join(root, "apps/mobile/dist"), join(dist, "mobile/dist"), { recursive: true });
