CREATE TABLE "board_rules" (
	"is_demo_mode" boolean NOT NULL,
	"algorithm_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_riders" (
	"viewer_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	CONSTRAINT "hidden_riders_viewer_id_rider_id_pk" PRIMARY KEY("viewer_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"reporter_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"reported_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_reporter_id_rider_id_pk" PRIMARY KEY("reporter_id","rider_id")
);
--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "spent_code_hash" text;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "equipment" text;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "stance" text;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "is_barred" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "awaits_sign_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "riders" ADD COLUMN "stored_bytes" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "revised_in" json DEFAULT '{"name":0,"gear":0,"correction":0,"figures":0}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "source" text DEFAULT 'recorded' NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "standing" text DEFAULT 'found' NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "algorithm_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "hidden_riders" ADD CONSTRAINT "hidden_riders_viewer_id_riders_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_riders" ADD CONSTRAINT "hidden_riders_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_riders_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_riders_by_rider" ON "hidden_riders" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "reports_by_rider" ON "reports" USING btree ("rider_id");--> statement-breakpoint
UPDATE "runs" SET "algorithm_version" = substring("upload"::text from '"algorithmVersion":(\d+)')::integer WHERE strpos("upload"::text, '"algorithmVersion":1,') = 0;--> statement-breakpoint
UPDATE "riders" SET "stored_bytes" = (SELECT coalesce(sum("upload_bytes"), 0) FROM "runs" WHERE "rider_id" = "riders"."id");--> statement-breakpoint
-- Until now every run was ranked.
INSERT INTO "board_rules" VALUES (true, 2147483647);
--> statement-breakpoint
CREATE TABLE "resort_maps" (
	"resort_id" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"gzipped" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "resort_maps" ADD CONSTRAINT "resort_maps_resort_id_resorts_id_fk" FOREIGN KEY ("resort_id") REFERENCES "public"."resorts"("id") ON DELETE cascade ON UPDATE no action;
