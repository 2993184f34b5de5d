CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"beach_source_id" text,
	"timezone" text NOT NULL,
	"order" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "places_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"owner_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"enabled" boolean NOT NULL,
	"lead_min" integer NOT NULL,
	"date" date,
	CONSTRAINT "reminders_owner_id_place_id_pk" PRIMARY KEY("owner_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"owner_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"tide_pref" text NOT NULL,
	"temp_min_c" double precision NOT NULL,
	"temp_max_c" double precision NOT NULL,
	"wind_min_kmh" double precision NOT NULL,
	"wind_max_kmh" double precision NOT NULL,
	"max_rain_pct" integer NOT NULL,
	"travel_min" integer NOT NULL,
	"stay_min" integer NOT NULL,
	CONSTRAINT "routines_owner_id_place_id_pk" PRIMARY KEY("owner_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_owner_id_kind_id_pk" PRIMARY KEY("owner_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"owner_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "trips_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "shared_plans" (
	"token" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"content" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json,
	"fetched_at" timestamp with time zone,
	"refresh_failed" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"lease_expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_pauses" (
	"endpoint" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_usage" (
	"scope" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"cost" integer NOT NULL,
	CONSTRAINT "provider_usage_scope_expires_at_pk" PRIMARY KEY("scope","expires_at")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_owner_id_place_id_places_owner_id_id_fk" FOREIGN KEY ("owner_id","place_id") REFERENCES "public"."places"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_owner_id_place_id_places_owner_id_id_fk" FOREIGN KEY ("owner_id","place_id") REFERENCES "public"."places"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_place_id_places_owner_id_id_fk" FOREIGN KEY ("owner_id","place_id") REFERENCES "public"."places"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_plans" ADD CONSTRAINT "shared_plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_tokens_email_index" ON "sign_in_tokens" USING btree ("email");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "shared_plans_owner_id_index" ON "shared_plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_plans_expires_at_index" ON "shared_plans" USING btree ("expires_at");