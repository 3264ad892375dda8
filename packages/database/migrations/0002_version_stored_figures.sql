ALTER TABLE "companies" ADD COLUMN "figures_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- With every stage on, the first two versions store the same figures.
UPDATE "companies" SET "figures_version" = 2 WHERE "qa_stages" @> '{boxing,pour}';
