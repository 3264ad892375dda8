import type { ImportResult, Page, RecentImport, UndoneImport } from "@concrete/domain";
import { Controller, Get, HttpCode, Post, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { readImportUpload } from "./import-upload.js";
import { ImportService } from "./import.service.js";
import { PastImportsService } from "./past-imports.service.js";

@Controller("jobs")
export class ImportController {
  constructor(
    private readonly importer: ImportService,
    private readonly past: PastImportsService,
  ) {}

  @Post("import")
  @Allow("manager")
  @HttpCode(200)
  async import(
    @CurrentWriteRequest() request: WriteRequest,
    @Req() upload: FastifyRequest,
  ): Promise<ImportResult> {
    return this.importer.import(request, await readImportUpload(upload));
  }

  @Get("imports")
  @Allow("manager")
  recent(@CurrentCaller() caller: Caller): Promise<Page<RecentImport>> {
    return this.past.recent(caller);
  }

  @Post("imports/:id/undo")
  @Allow("manager")
  @HttpCode(200)
  undo(@CurrentWriteRequest() request: WriteRequest, @IdParam() id: string): Promise<UndoneImport> {
    return this.past.undo(request, id);
  }
}
