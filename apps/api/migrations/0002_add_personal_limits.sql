ALTER TABLE "routines" ADD COLUMN "earliest_leave_time" text;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "latest_home_time" text;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "max_uv_index" double precision;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "max_gust_kmh" double precision;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "max_wave_m" double precision;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "wind_directions" text[];