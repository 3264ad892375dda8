import { Reflector } from "@nestjs/core";

/** "member" is anyone who is signed in; "anyone" needs no sign-in. */
export type Audience = "manager" | "member" | "anyone";

/** Says who may call a route, or every route of a controller. A route without it is refused. */
export const Allow = Reflector.createDecorator<Audience>();
