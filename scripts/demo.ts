import { findZone } from "@concrete/domain";

import { Account, PASSWORD } from "./sample/client.js";
import { fillSampleCompany } from "./sample/company.js";
import { addReviews } from "./sample/reviews.js";
import { startScratchServer } from "./sample/server.js";

const server = await startScratchServer({ port: process.env.PORT ?? "8000" });
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());

const timeZone = findZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? "UTC";
const owner = await Account.register(server.url, { email: "owner@example.com", timeZone });
const crew = await fillSampleCompany(owner, timeZone);
await addReviews(owner, crew, timeZone);

console.log(`
The sample company is at ${server.url}/app/
  Manager   ${owner.email}
  Crew      ${crew[0]?.email}
  Password  ${PASSWORD}
Ctrl+C stops it and deletes its data.`);
