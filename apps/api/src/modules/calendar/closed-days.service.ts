import { companies } from "@concrete/database";
import { type ClosedDays, type ClosedDaysFields, type Holidays } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { refuse } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { isSameDays, saveClosedDays, withClosedDays } from "./closed-days.js";
import type { RegionDto } from "./dto/calendar.dto.js";
import { findHolidays } from "./public-holidays.js";

/** Records closed days. No job is read or written: each one's working days follow the calendar. */
@Injectable()
export class ClosedDaysService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async add(caller: Caller, fields: ClosedDaysFields): Promise<ClosedDays> {
    return onlyRow(await this.addAll(caller, [fields]));
  }

  holidays({ company }: Caller, region: RegionDto): Promise<Holidays> {
    return findHolidays(region, company, this.clock.today(company));
  }

  async addHolidays(caller: Caller, region: RegionDto): Promise<{ items: ClosedDays[] }> {
    const { items } = await this.holidays(caller, region);
    return { items: await this.addAll(caller, items) };
  }

  async remove(caller: Caller, id: string): Promise<void> {
    await this.change(caller, (known) =>
      known.some((closed) => closed.id === id)
        ? known.filter((closed) => closed.id !== id)
        : refuse(404, "Those closed days were not found. Someone may have deleted them."),
    );
  }

  private async addAll(caller: Caller, added: ClosedDaysFields[]): Promise<ClosedDays[]> {
    const all = await this.change(caller, (known) => withClosedDays(known, added));
    return all.filter((closed) => added.some((fields) => isSameDays(closed, fields)));
  }

  private change({ companyId }: Caller, edit: (known: ClosedDays[]) => ClosedDays[]): Promise<ClosedDays[]> {
    return this.database.transaction(async (tx) => {
      const company = onlyRow(
        await tx.select().from(companies).where(eq(companies.id, companyId)).for("no key update"),
      );
      const closedDays = edit(company.closedDays);
      await saveClosedDays(tx, companyId, closedDays);
      return closedDays;
    });
  }
}
