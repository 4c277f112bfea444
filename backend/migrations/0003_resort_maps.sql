CREATE TABLE "resort_maps" (
	"resort_id" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"gzipped" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "resort_maps" ADD CONSTRAINT "resort_maps_resort_id_resorts_id_fk" FOREIGN KEY ("resort_id") REFERENCES "public"."resorts"("id") ON DELETE cascade ON UPDATE no action;