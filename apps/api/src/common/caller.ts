import type { Company, Role } from "@concrete/domain";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";

/** Who is asking. Read afresh from the database for each request. */
export interface Caller {
  id: string;
  name: string;
  role: Role;
  companyId: string;
  defaultWastePct: number;
  company: Company;
}

/** The caller, and which of their sign-ins sent the request. */
export interface SignedCaller extends Caller {
  tokenId: string;
}

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext): SignedCaller =>
    context.switchToHttp().getRequest<{ user: SignedCaller }>().user,
);
