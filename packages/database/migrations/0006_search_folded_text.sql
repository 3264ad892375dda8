DROP INDEX "jobs_by_text";--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "jobs_by_text" ON "jobs" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);