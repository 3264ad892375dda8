import { companies, users } from "@concrete/database";
import { accountProblems, companyProblems, FIGURES_VERSION, findZone, type SignedIn } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../../common/clock.js";
import { refuse, requireValid } from "../../common/errors.js";
import { onlyRow } from "../../common/only-row.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { addUser } from "./add-user.js";
import type { LoginDto, RegisterDto } from "./dto/auth.dto.js";
import { GuessLimiter } from "./guess-limiter.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import type { RequestSource } from "./request-source.js";
import { SignInsService } from "./sign-ins.service.js";
import { SignUpGate } from "./sign-up-gate.js";

const WRONG_SIGN_IN = "The email or password is wrong.";

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly signIns: SignInsService,
    private readonly limiter: GuessLimiter,
    private readonly gate: SignUpGate,
    private readonly clock: Clock,
  ) {}

  register(form: RegisterDto, source: RequestSource): Promise<SignedIn> {
    requireValid([...accountProblems(form), ...companyProblems({ timeZone: form.timeZone })]);
    return this.gate.admit(source, () => this.createCompany(form, source));
  }

  async login(form: LoginDto, address: string): Promise<SignedIn> {
    const email = form.email.toLowerCase();
    const [found] = await this.database.db.select().from(users).where(eq(users.email, email));
    const proven = await this.limiter.tryPassword(email, found, address, async () =>
      (await passwordMatches(found?.passwordHash, form.password)) ? found : undefined,
    );
    if (!proven) refuse(401, WRONG_SIGN_IN);
    return this.database.transaction(async (tx) => {
      // Read again: the password may have been changed, or the member deactivated, while it was being checked.
      const user = onlyRow(await tx.select().from(users).where(eq(users.id, proven.id)).for("share"));
      if (user.passwordHash !== proven.passwordHash) refuse(401, WRONG_SIGN_IN);
      if (!user.active) refuse(401, "This account has been deactivated. Ask your manager to reactivate it.");
      return this.signIns.begin(tx, user);
    });
  }

  private async createCompany(form: RegisterDto, source: RequestSource): Promise<SignedIn> {
    const { companyName, timeZone, name, email } = form;
    const passwordHash = await hashPassword(form.password);
    const createdAt = this.clock.now();
    return this.database.transaction(async (tx) => {
      await this.gate.confirm(tx, source);
      const settings = {
        name: companyName,
        timeZone: findZone(timeZone) ?? timeZone,
        figuresVersion: FIGURES_VERSION,
        createdAt,
      };
      const { id: companyId } = onlyRow(await tx.insert(companies).values(settings).returning());
      const user = await addUser(tx, { companyId, name, email, passwordHash, role: "manager", createdAt });
      return this.signIns.begin(tx, user);
    });
  }
}
