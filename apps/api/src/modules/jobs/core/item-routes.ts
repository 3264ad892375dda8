/** The routes that every kind of job item has, as base classes for a controller at "jobs/:jobId". */
import { JOB_ITEM_KINDS, type JobItemKind, type JobItemOf, type Patched } from "@concrete/domain";
import { Delete, HttpCode, Patch, Post, Query, type Type as Class } from "@nestjs/common";
import { Allow, type Audience } from "../../../common/allow.js";
import { IdParam } from "../../../common/id-param.js";
import { BodyAs } from "../../../common/read-dto.js";
import { DeleteQuery } from "./edit-conflicts.js";
import { CurrentWriteRequest, type WriteRequest } from "./write-request.js";

export interface ItemEditService<Item, PatchDto> {
  update(request: WriteRequest, jobId: string, id: string, dto: PatchDto): Promise<Patched<Item>>;
  remove(request: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void>;
}

export interface ItemService<Item, NewDto, PatchDto> extends ItemEditService<Item, PatchDto> {
  create(request: WriteRequest, jobId: string, dto: NewDto): Promise<Item>;
}

function audienceOf(kind: JobItemKind): Audience {
  return JOB_ITEM_KINDS[kind].managerOnly ? "manager" : "member";
}

/** PATCH and DELETE, for a kind that is not created from JSON. */
export function ItemEditRoutes<Kind extends JobItemKind, PatchDto extends object>(
  kind: Kind,
  patchDto: Class<PatchDto>,
): new (service: ItemEditService<JobItemOf<Kind>, PatchDto>) => object {
  const path = `${JOB_ITEM_KINDS[kind].list}/:id`;

  class Routes {
    constructor(private readonly editor: ItemEditService<JobItemOf<Kind>, PatchDto>) {}

    @Patch(path)
    @Allow(audienceOf(kind))
    update(
      @CurrentWriteRequest() request: WriteRequest,
      @IdParam("jobId") jobId: string,
      @IdParam() id: string,
      @BodyAs(patchDto) dto: PatchDto,
    ): Promise<Patched<JobItemOf<Kind>>> {
      return this.editor.update(request, jobId, id, dto);
    }

    @Delete(path)
    @Allow(audienceOf(kind))
    @HttpCode(204)
    remove(
      @CurrentWriteRequest() request: WriteRequest,
      @IdParam("jobId") jobId: string,
      @IdParam() id: string,
      @Query() seen: DeleteQuery,
    ): Promise<void> {
      return this.editor.remove(request, jobId, id, seen);
    }
  }
  return Routes;
}

/** POST, PATCH and DELETE. */
export function ItemRoutes<Kind extends JobItemKind, NewDto extends object, PatchDto extends object>(
  kind: Kind,
  newDto: Class<NewDto>,
  patchDto: Class<PatchDto>,
): new (service: ItemService<JobItemOf<Kind>, NewDto, PatchDto>) => object {
  class Routes extends ItemEditRoutes(kind, patchDto) {
    constructor(private readonly creator: ItemService<JobItemOf<Kind>, NewDto, PatchDto>) {
      super(creator);
    }

    @Post(JOB_ITEM_KINDS[kind].list)
    @Allow(audienceOf(kind))
    create(
      @CurrentWriteRequest() request: WriteRequest,
      @IdParam("jobId") jobId: string,
      @BodyAs(newDto) dto: NewDto,
    ): Promise<JobItemOf<Kind>> {
      return this.creator.create(request, jobId, dto);
    }
  }
  return Routes;
}
