import type { Patched, Photo, PhotoRequestResult } from "@concrete/domain";
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  Req,
  StreamableFile,
} from "@nestjs/common";
import { Allow } from "../../common/allow.js";
import { type Caller, CurrentCaller } from "../../common/caller.js";
import { DeleteQuery } from "../jobs/core/edit-conflicts.js";
import { IdParam } from "../../common/id-param.js";
import { CurrentWriteRequest, type WriteRequest } from "../jobs/core/write-request.js";
import { PhotoFileQuery, PhotoPatchDto } from "./dto/photo.dto.js";
import { type MultipartRequest, withPhotoUpload } from "./photo-upload.js";
import { PhotosService } from "./photos.service.js";

@Controller("jobs/:jobId")
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post("photos")
  @Allow("member")
  create(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @Req() request: MultipartRequest,
  ): Promise<Photo> {
    return withPhotoUpload(request, (upload) => this.photos.create(writer, jobId, upload));
  }

  @Get("photos/:id/file")
  @Allow("member")
  async file(
    @CurrentCaller() caller: Caller,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() query: PhotoFileQuery,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.file(caller, jobId, id, query.size), { type: "image/jpeg" });
  }

  @Patch("photos/:id")
  @Allow("member")
  update(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Body() dto: PhotoPatchDto,
  ): Promise<Patched<Photo>> {
    return this.photos.update(writer, jobId, id, dto);
  }

  @Delete("photos/:id")
  @Allow("member")
  @HttpCode(204)
  remove(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
    @IdParam() id: string,
    @Query() seen: DeleteQuery,
  ): Promise<void> {
    return this.photos.remove(writer, jobId, id, seen);
  }

  @Post("photo-request")
  @Allow("manager")
  @HttpCode(200)
  askForMissing(
    @CurrentWriteRequest() writer: WriteRequest,
    @IdParam("jobId") jobId: string,
  ): Promise<PhotoRequestResult> {
    return this.photos.askForMissing(writer, jobId);
  }
}
