import { RequestMethod } from "@nestjs/common";
import { METHOD_METADATA, PATH_METADATA } from "@nestjs/common/constants.js";
import { MetadataScanner, ModulesContainer, Reflector } from "@nestjs/core";
import { ExecutionContextHost } from "@nestjs/core/helpers/execution-context-host.js";
import { beforeAll, describe, expect, it } from "vitest";
import { AudienceGuard } from "../src/common/audience.guard.js";
import type { Client } from "./support/client.js";
import { databaseContents } from "./support/database-contents.js";
import { call, pathIn, ROUTES, type Route } from "./support/routes.js";
import { gatherCast, PRIVATE_PRICE, PRIVATE_WORD, setScene, type Cast, type Scene } from "./support/scene.js";
import { useTestApi } from "./support/test-api.js";

const api = useTestApi();
let cast: Cast;

beforeAll(async () => {
  cast = await gatherCast(api);
});

/** Every route that the running server's controllers declare. */
function servedRoutes(): string[] {
  const controllers = [...api.app.get(ModulesContainer).values()].flatMap((each) => [
    ...each.controllers.values(),
  ]);
  return controllers.flatMap(({ metatype }) => {
    const controller = metatype as { prototype: Record<string, object> };
    return new MetadataScanner().getAllMethodNames(controller.prototype).flatMap((name) => {
      const handler = controller.prototype[name] ?? {};
      const method = Reflect.getMetadata(METHOD_METADATA, handler) as RequestMethod | undefined;
      if (method === undefined) return [];
      const segments = [controller, handler].flatMap((it) =>
        String(Reflect.getMetadata(PATH_METADATA, it)).split("/"),
      );
      return `${RequestMethod[method]} /${segments.filter(Boolean).join("/").replace(/:\w+/g, ":id")}`;
    });
  });
}

type Asker = "nobody" | "deactivated" | "outsider" | "unassigned" | "assigned" | "owner";

function refusalsOf(
  name: string,
  { who, namesRecord, outsiderStatus = 404 }: Route,
): Partial<Record<Asker, number>> {
  if (who === "anyone") return {};
  const byRole = {
    member: {},
    manager: { unassigned: 403, assigned: 403 },
    crew: { unassigned: 404 },
    recipient: { unassigned: 404, owner: 404 },
  };
  const byCompany = namesRecord || name.includes(":id") ? { outsider: outsiderStatus } : {};
  return { nobody: 401, deactivated: 401, ...byCompany, ...byRole[who] };
}

function leastEntitled({ who }: Route): Client | Promise<Client> {
  if (who === "anyone") return api.nobody;
  if (who === "manager") return cast.owner;
  // A sign-in of its own, because the route may end it.
  return api.signIn(cast.assigned.user.email);
}

it("knows who may call every route that is served", () => {
  expect(servedRoutes().sort()).toEqual(Object.keys(ROUTES).sort());
});

it("refuses a route that does not say who may call it", async () => {
  const guard = new AudienceGuard(new Reflector(), { canActivate: () => true });
  const context = new ExecutionContextHost([], class Forgetful {}, () => "secret");
  await expect(guard.canActivate(context)).rejects.toMatchObject({ status: 403 });
});

it.each(Object.entries(ROUTES))(
  "%s admits only those entitled, and a refusal changes nothing",
  async (name, route) => {
    cast.assigned = await api.signIn(cast.assigned.user.email);
    const scene = await setScene(api, cast, route.jobStatus);
    const ask = (client: Client) => call(client, name, pathIn(scene, name), route.fields?.(scene));
    const before = await databaseContents(api.db);
    const expected = refusalsOf(name, route);
    const statuses: Partial<Record<Asker, number>> = {};
    for (const asker of Object.keys(expected) as Asker[]) {
      statuses[asker] = (await ask(asker === "nobody" ? api.nobody : cast[asker])).status;
    }
    expect(statuses).toEqual(expected);
    expect(await databaseContents(api.db)).toEqual(before);

    const { status, bytes } = await ask(await leastEntitled(route));
    expect([200, 201, 204], bytes.toString()).toContain(status);
    if (route.who !== "manager")
      expect(bytes.toString()).not.toMatch(new RegExp(`quotedPrice|${PRIVATE_PRICE}`));
  },
);

describe("with a job under way", () => {
  let scene: Scene;
  beforeAll(async () => {
    scene = await setScene(api, cast);
  });

  const lists = Object.entries(ROUTES).filter(
    ([name, route]) => name.startsWith("GET") && !name.includes(":id") && !route.namesRecord,
  );

  it.each(lists)("%s shows another company none of it", async (name, route) => {
    const { status, bytes } = await call(cast.outsider, name, pathIn(scene, name), route.fields?.(scene));
    expect(status).toBe(200);
    for (const secret of [PRIVATE_WORD, PRIVATE_PRICE, scene.job.id, cast.assigned.id]) {
      expect(bytes.toString()).not.toContain(secret);
    }
  });

  it.each(["/jobs", `/jobs?q=${PRIVATE_WORD}`, "/alerts"])("%s shows it to its crew only", async (path) => {
    expect((await cast.assigned.send("GET", path)).bytes.toString()).toContain(scene.job.id);
    expect((await cast.unassigned.send("GET", path)).bytes.toString()).not.toContain(scene.job.id);
  });

  it.each(Object.entries(ROUTES).filter(([name]) => /:id.*:id/.test(name)))(
    "%s does not reach its item through another company's job",
    async (name, route) => {
      const path = pathIn(scene, name).replace(scene.job.id, cast.outsiderJob.id);
      expect((await call(cast.outsider, name, path, route.fields?.(scene))).status).toBe(404);
    },
  );

  it("keeps its people out of another company's crews and tasks", async () => {
    const { outsider, outsiderJob, assigned } = cast;
    const swap = { from: outsider.id, to: assigned.id };
    const before = await databaseContents(api.db);
    const answers = [
      await outsider.send("PATCH", `/jobs/${outsiderJob.id}`, { changes: { assigneeIds: [assigned.id] } }),
      await outsider.send("POST", `/jobs/${outsiderJob.id}/tasks`, { title: "Dig", assigneeId: assigned.id }),
      await outsider.send("POST", "/schedule/changes", { changes: [{ jobId: outsiderJob.id, swap }] }),
    ];
    for (const { status } of answers) expect([400, 404, 409]).toContain(status);
    expect(await databaseContents(api.db)).toEqual(before);
  });
});
