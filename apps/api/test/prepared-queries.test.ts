import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { JsonQuery } from "../src/common/json-query.js";
import { prepareQuery } from "../src/common/prepared-query.js";
import { DatabaseService } from "../src/infra/database/database.service.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();

const readEcho = prepareQuery(["text"], ({ text }) =>
  JsonQuery.all({
    echo: JsonQuery.of<string>(sql`select ${text}::text`),
    constant: JsonQuery.of<string>(sql`select ${"O'Brien"}::text`),
    nothing: JsonQuery.of<null>(sql`select 1 where false`),
  }),
);

it.each(["plain", "", "'); select ('", "back\\slash\\'", "Ōtaki $1"])("takes %j as a value", async (text) => {
  expect(await readEcho(api.app.get(DatabaseService), { text })).toEqual({
    echo: text,
    constant: "O'Brien",
    nothing: null,
  });
});

it.skipIf(!process.env.TEST_DATABASE_URL)(
  "keeps serving when a connection pooler loses the statements",
  async () => {
    const owner = await api.newOwner();
    const week = await owner.get("/schedule");
    // The pool hands out the connection that was used last.
    await api.db.execute(sql`deallocate all`);
    expect(await owner.get("/schedule")).toEqual(week);
    expect(await owner.get("/schedule")).toEqual(week);
  },
);
