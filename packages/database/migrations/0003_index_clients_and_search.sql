CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "jobs_by_client" ON "jobs" USING btree ("company_id","client_key","number");--> statement-breakpoint
CREATE INDEX "jobs_by_text" ON "jobs" USING gin ("client_key" gin_trgm_ops,lower("client_ref" || E'\n' || "address" || E'\n' || "suburb") gin_trgm_ops,('j-' || lpad("number"::text, greatest(4, length("number"::text)), '0')) gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
-- The planner learns about indexed expressions only from this.
ANALYZE "jobs";
