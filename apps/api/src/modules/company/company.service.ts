import { companies } from "@concrete/database";
import { companyProblems, findZone, QA_STAGES, type Company, type Patched } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { toCompany } from "../../common/account-mappers.js";
import type { Caller } from "../../common/caller.js";
import { beginZoneChange } from "../jobs/core/company-figures.js";
import { requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import type { CompanyChangesDto } from "./dto/company.dto.js";
import { ZoneChanges } from "./zone-changes.js";

@Injectable()
export class CompanyService {
  constructor(
    private readonly database: DatabaseService,
    private readonly zoneChanges: ZoneChanges,
  ) {}

  /** Responds once every job's stored days have followed the zone. */
  async update(caller: Caller, changes: CompanyChangesDto): Promise<Patched<Company>> {
    requireValid(companyProblems(changes));
    const { addQaStages = [], removeQaStages = [] } = changes;
    const mine = eq(companies.id, caller.companyId);
    const updated = await this.database.transaction(async (tx) => {
      const before = onlyRow(await tx.select().from(companies).where(mine).for("no key update"));
      const wanted = { ...before, ...changes };
      const stages = [...wanted.qaStages, ...addQaStages].filter((stage) => !removeQaStages.includes(stage));
      requireValid(companyProblems({ qaStages: stages }));
      const settings = {
        name: wanted.name,
        financialYearStartMonth: wanted.financialYearStartMonth,
        timeZone: findZone(wanted.timeZone) ?? before.timeZone,
        workWeek: [...new Set(wanted.workWeek)].sort(),
        qaStages: QA_STAGES.filter((stage) => stages.includes(stage)),
      };
      const company = toCompany(onlyRow(await tx.update(companies).set(settings).where(mine).returning()));
      if (company.timeZone !== before.timeZone) await beginZoneChange(tx, company.id);
      return company;
    });
    if (changes.timeZone !== undefined) await this.zoneChanges.finish(updated.id);
    return { ...updated, editedBy: null };
  }
}
