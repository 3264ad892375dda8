import { LIMITS } from "@concrete/domain";
import multipart from "@fastify/multipart";
import { UnsupportedMediaTypeException } from "@nestjs/common";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { Refusal } from "../common/errors.js";

/** JSON and multipart forms. Any other type is taken only with no body, as some proxies send a command. */
export async function configureBodyParsers(app: NestFastifyApplication): Promise<void> {
  const fastify = app.getHttpAdapter().getInstance();
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser("application/json", { parseAs: "string" }, (_, text, done) => {
    let body: unknown;
    try {
      // Many clients send this content type on commands that have no body.
      body = String(text).trim() === "" ? undefined : JSON.parse(String(text));
    } catch {
      done(new Refusal(400, "The request is not valid JSON."));
      return;
    }
    done(null, body);
  });
  fastify.addContentTypeParser("*", { parseAs: "buffer" }, (_, bytes, done) => {
    done(bytes.length === 0 ? null : new UnsupportedMediaTypeException());
  });
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: LIMITS.jsonBytes },
  });
}
