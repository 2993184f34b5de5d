CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE TABLE "dataset_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"checksum" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "beaches" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"rank" integer NOT NULL,
	"search_key" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"alternate_names" text[] NOT NULL,
	"locality" text,
	"country_code" text,
	"timezone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"rank" integer NOT NULL,
	"search_key" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"region" text,
	"country_code" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "beaches_search_terms_index" ON "beaches" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "beaches_search_key_index" ON "beaches" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "beaches_point_index" ON "beaches" USING gist (point("lon", "lat"));--> statement-breakpoint
CREATE INDEX "beaches_rank_index" ON "beaches" USING btree ("rank");--> statement-breakpoint
CREATE INDEX "towns_search_terms_index" ON "towns" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "towns_search_key_index" ON "towns" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "towns_point_index" ON "towns" USING gist (point("lon", "lat"));--> statement-breakpoint
CREATE INDEX "towns_rank_index" ON "towns" USING btree ("rank");