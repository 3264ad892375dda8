import { Controller, Get, Query } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { SheetTagsQuery } from "./dto/sheet-tags.dto.js";
import { SheetTagsService } from "./sheet-tags.service.js";

@Controller()
export class SheetTagsController {
  constructor(private readonly tags: SheetTagsService) {}

  @Get("jobs/sheet-tags")
  @Allow("member")
  list(@CurrentCaller() caller: Caller, @Query() query: SheetTagsQuery): Promise<Record<string, string>> {
    return this.tags.list(caller, query);
  }
}
