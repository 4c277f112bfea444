CREATE TABLE "board_entries" (
	"rider_id" uuid NOT NULL,
	"period_key" text NOT NULL,
	"scope" text NOT NULL,
	"metric" text NOT NULL,
	"board_id" uuid GENERATED ALWAYS AS (md5(scope || ' ' || period_key || ' ' || metric)::uuid) STORED NOT NULL,
	"value" double precision NOT NULL,
	"run_id" uuid NOT NULL,
	"country" text,
	"birth_year" smallint,
	CONSTRAINT "board_entries_rider_id_board_id_pk" PRIMARY KEY("rider_id","board_id")
);
--> statement-breakpoint
CREATE TABLE "resorts" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"country" text,
	"center_lat" double precision NOT NULL,
	"center_lon" double precision NOT NULL,
	"boundary" jsonb NOT NULL,
	"area_m2" double precision NOT NULL,
	"bounds" "box" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "riders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"recovery_code_hash" text,
	"display_name" text NOT NULL,
	"birth_year" smallint,
	"country" text,
	"units" text NOT NULL,
	"public_on_boards" boolean NOT NULL,
	"times_hidden" integer DEFAULT 0 NOT NULL,
	"last_change" double precision DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "riders_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"rider_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_runs" (
	"rider_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change" double precision NOT NULL,
	CONSTRAINT "deleted_runs_rider_id_id_pk" PRIMARY KEY("rider_id","id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"rider_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change" double precision NOT NULL,
	"name" text,
	"day_key" text NOT NULL,
	"season_key" text NOT NULL,
	"started_at" double precision NOT NULL,
	"ended_at" double precision NOT NULL,
	"start_lat" double precision NOT NULL,
	"start_lon" double precision NOT NULL,
	"distance_m" double precision NOT NULL,
	"vertical_m" double precision NOT NULL,
	"g_rank" double precision,
	"resort_id" text,
	"best_track" text,
	"upload" json NOT NULL,
	"upload_bytes" integer NOT NULL,
	CONSTRAINT "runs_rider_id_id_pk" PRIMARY KEY("rider_id","id")
);
--> statement-breakpoint
ALTER TABLE "board_entries" ADD CONSTRAINT "board_entries_run" FOREIGN KEY ("rider_id","run_id") REFERENCES "public"."runs"("rider_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_runs" ADD CONSTRAINT "deleted_runs_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "board_order" ON "board_entries" USING btree ("board_id","value","rider_id","birth_year");--> statement-breakpoint
CREATE INDEX "board_order_in_country" ON "board_entries" USING btree ("board_id","country","value","rider_id","birth_year");--> statement-breakpoint
CREATE INDEX "resorts_by_bounds" ON "resorts" USING gist ("bounds");--> statement-breakpoint
CREATE INDEX "attempts_by_expiry" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tokens_by_rider" ON "tokens" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "runs_by_change" ON "runs" USING btree ("rider_id","change");--> statement-breakpoint
CREATE INDEX "runs_by_end" ON "runs" USING btree ("rider_id","ended_at");