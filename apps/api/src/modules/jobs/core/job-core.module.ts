import { Module } from "@nestjs/common";
import { JobTransactionService } from "./job-transaction.service.js";

@Module({ providers: [JobTransactionService], exports: [JobTransactionService] })
export class JobCoreModule {}
