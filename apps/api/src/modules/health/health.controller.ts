import { Controller, Get } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { HealthService, type StoreHealth } from "./health.service.js";

@Controller("health")
@Allow("anyone")
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  serving(): { status: "ok" } {
    return { status: "ok" };
  }

  @Get("deps")
  stores(): Promise<StoreHealth> {
    return this.health.checkStores();
  }
}
