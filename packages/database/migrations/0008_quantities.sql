ALTER TABLE "jobs" ADD COLUMN "slab_dm2" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "kerb_mm" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "footing_mm" bigint DEFAULT 0 NOT NULL;