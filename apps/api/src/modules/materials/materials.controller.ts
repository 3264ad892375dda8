import { Controller } from "@nestjs/common";
import { ItemRoutes } from "../jobs/core/item-routes.js";
import { NewOrderDto, OrderPatchDto } from "./dto/order.dto.js";
import { MaterialsService } from "./materials.service.js";

@Controller("jobs/:jobId")
export class MaterialsController extends ItemRoutes("material", NewOrderDto, OrderPatchDto) {
  constructor(materials: MaterialsService) {
    super(materials);
  }
}
