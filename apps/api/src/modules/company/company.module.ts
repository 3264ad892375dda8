import { Module } from "@nestjs/common";
import { CompanyController } from "./company.controller.js";
import { CompanyService } from "./company.service.js";
import { ZoneChanges } from "./zone-changes.js";

@Module({ controllers: [CompanyController], providers: [CompanyService, ZoneChanges] })
export class CompanyModule {}
