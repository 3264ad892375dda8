import { ExactTextField, TextField } from "../../../common/fields.js";

export class LoginDto {
  @TextField() email!: string;
  @ExactTextField() password!: string;
}

export class NewAccountDto extends LoginDto {
  @TextField() name!: string;
}

export class RegisterDto extends NewAccountDto {
  @TextField() companyName!: string;
  @TextField() timeZone!: string;
}

export class RedeemDto extends NewAccountDto {
  @TextField() code!: string;
}

/** `password` is the new one. */
export class ResetDto extends LoginDto {
  @TextField() code!: string;
}
