import { type Instant, ORDER_STATUSES, type OrderStatus, type Unit, UNITS } from "@concrete/domain";
import {
  BooleanField,
  ChoiceField,
  IdField,
  InstantField,
  NumberField,
  OPTIONAL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export class NewOrderDto {
  @IdField(OPTIONAL) id?: string;
  @TextField() supplier!: string;
  @TextField() material!: string;
  @NumberField() quantity!: number;
  @ChoiceField(UNITS) unit!: Unit;
  @InstantField() deliveryAt!: Instant;
  @ChoiceField(ORDER_STATUSES, OPTIONAL) status?: OrderStatus;
  @BooleanField(OPTIONAL) isConcrete?: boolean;
}

class OrderChangesDto {
  @TextField(OPTIONAL) supplier?: string;
  @TextField(OPTIONAL) material?: string;
  @NumberField(OPTIONAL) quantity?: number;
  @ChoiceField(UNITS, OPTIONAL) unit?: Unit;
  @InstantField(OPTIONAL) deliveryAt?: Instant;
  @ChoiceField(ORDER_STATUSES, OPTIONAL) status?: OrderStatus;
  @BooleanField(OPTIONAL) isConcrete?: boolean;
}

export class OrderPatchDto extends PatchOf(OrderChangesDto) {}
