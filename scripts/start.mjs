import { prepare, serve } from "./prepare.mjs";

prepare();
await serve();
