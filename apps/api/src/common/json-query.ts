/** Reads that give one JSON value, so that a view can make several of them in one statement. */
import type { Queryable } from "@concrete/database";
import { type SQL, sql } from "drizzle-orm";

type Results<Parts> = { [Name in keyof Parts]: Parts[Name] extends JsonQuery<infer Result> ? Result : never };

export class JsonQuery<Result> {
  private constructor(
    /** Gives at most one row, with one column. */
    readonly select: SQL,
    readonly decode: (json: unknown) => Result,
  ) {}

  /** The result is the JSON as it comes. */
  static of<Json>(select: SQL): JsonQuery<Json> {
    return new JsonQuery(select, (json) => json as Json);
  }

  /** All of them in one round trip, and from one snapshot. */
  static all<Parts extends Record<string, JsonQuery<unknown>>>(parts: Parts): JsonQuery<Results<Parts>> {
    const named = Object.entries(parts);
    const selects = named.map(([, { select }]) => sql`(${select})`);
    return JsonQuery.of<unknown[]>(sql`select json_build_array(${sql.join(selects, sql`, `)})`).map(
      (list) =>
        Object.fromEntries(named.map(([name, part], at) => [name, part.decode(list[at])])) as Results<Parts>,
    );
  }

  map<Mapped>(change: (result: Result) => Mapped): JsonQuery<Mapped> {
    return new JsonQuery(this.select, (json) => change(this.decode(json)));
  }

  async run(db: Queryable): Promise<Result> {
    const { rows } = await db.execute<{ json: unknown }>(sql`select (${this.select}) as json`);
    return this.decode(rows[0]?.json);
  }
}
