import { Module } from "@nestjs/common";
import { JobWrites } from "./job-writes.js";

@Module({ providers: [JobWrites], exports: [JobWrites] })
export class JobWritesModule {}
