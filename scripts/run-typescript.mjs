// Installs and builds, then runs the TypeScript script that is named, with the remaining arguments.
import { prepare, run } from "./prepare.mjs";

prepare();
run("node", ["--import", "tsx", ...process.argv.slice(2)]);
