import type { Company, Patched } from "@concrete/domain";
import { Body, Controller, Get, Patch } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { CurrentCaller, type Caller } from "../../common/caller.js";
import { CompanyService } from "./company.service.js";
import { CompanyPatchDto } from "./dto/company.dto.js";

@Controller("company")
export class CompanyController {
  constructor(private readonly company: CompanyService) {}

  @Get()
  @Allow("member")
  show(@CurrentCaller() caller: Caller): Company {
    return caller.company;
  }

  @Patch()
  @Allow("manager")
  update(@CurrentCaller() caller: Caller, @Body() patch: CompanyPatchDto): Promise<Patched<Company>> {
    return this.company.update(caller, patch.changes);
  }
}
