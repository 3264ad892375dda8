import type { Photo, PhotoRequestResult } from "@concrete/domain";
import { Controller, Get, HttpCode, Post, Query, Req, StreamableFile } from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { ItemEditRoutes } from "../jobs/core/item-routes.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { PhotoFileQuery, PhotoPatchDto } from "./dto/photo.dto.js";
import { type MultipartRequest, withPhotoUpload } from "./photo-upload.js";
import { PhotosService } from "./photos.service.js";

@Controller("jobs/:jobId")
export class PhotosController extends ItemEditRoutes("photo", PhotoPatchDto) {
  constructor(private readonly photos: PhotosService) {
    super(photos);
  }

  @Post("photos")
  @Allow("member")
  create(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Req() form: MultipartRequest,
  ): Promise<Photo> {
    return withPhotoUpload(form, (upload) => this.photos.create(request, jobId, upload));
  }

  @Get("photos/:id/file")
  @Allow("member")
  async file(
    @CurrentCaller() caller: Caller,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() query: PhotoFileQuery,
  ): Promise<StreamableFile> {
    const picture = await this.photos.file(caller, jobId, id, query.size);
    // A named file gets its size stated, which the app checks before it shares one.
    return new StreamableFile(picture, { type: "image/jpeg", disposition: `inline; filename="${id}.jpg"` });
  }

  @Post("photo-request")
  @Allow("manager")
  @HttpCode(200)
  askForMissing(
    @CurrentWriteRequest() request: WriteRequest,
    @IdParam("jobId") jobId: string,
  ): Promise<PhotoRequestResult> {
    return this.photos.askForMissing(request, jobId);
  }
}
