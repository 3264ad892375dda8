import type { OpenDatabase } from "./connection.js";
import { type EmbeddedPlace, openEmbedded } from "./embedded.js";
import { openPostgres } from "./postgres.js";

/** A PostgreSQL server, or a folder for the embedded engine. */
export type DatabasePlace = { url: string } | EmbeddedPlace;

/** Opens either engine and brings its tables up to date. */
export function openDatabase(place: DatabasePlace): Promise<OpenDatabase> {
  return "url" in place ? openPostgres(place.url) : openEmbedded(place);
}
