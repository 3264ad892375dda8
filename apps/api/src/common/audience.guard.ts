import type { CanActivate, ExecutionContext } from "@nestjs/common";
import type { Reflector } from "@nestjs/core";
import { Allow, type Audience } from "./allow.js";
import type { Caller } from "./caller.js";
import { refuse } from "./errors.js";

/** Stands before every route, and lets in only those whom its `@Allow` names. */
export class AudienceGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokenGuard: CanActivate,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.getAllAndOverride<Audience | undefined>(Allow, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (audience === undefined) refuse(403, "Nobody may do this.");
    if (audience === "anyone") return true;
    await this.tokenGuard.canActivate(context);
    const { role } = context.switchToHttp().getRequest<{ user: Caller }>().user;
    if (audience === "manager" && role !== "manager") refuse(403, "Only a manager can do this.");
    return true;
  }
}
