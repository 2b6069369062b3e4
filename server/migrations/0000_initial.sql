CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"last_version" bigint NOT NULL,
	"epoch" uuid NOT NULL,
	"reset_code_hash" text,
	"reset_code_expires_at" timestamp with time zone,
	"reset_attempt_count" integer NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "applied_pushes" (
	"account_id" uuid NOT NULL,
	"push_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_pushes_account_id_push_id_pk" PRIMARY KEY("account_id","push_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"content_type" text NOT NULL,
	"sha256" text NOT NULL,
	"byte_count" integer NOT NULL,
	"keep_until" timestamp with time zone NOT NULL,
	CONSTRAINT "media_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "queued_file_deletions" (
	"account_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"client_id" uuid,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"purged" boolean NOT NULL,
	"data" json NOT NULL,
	"byte_count" integer NOT NULL,
	"media_ids" text[],
	CONSTRAINT "records_id_account_id_type_pk" PRIMARY KEY("id","account_id","type")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"access_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tokens_access_hash_unique" UNIQUE("access_hash")
);
--> statement-breakpoint
ALTER TABLE "applied_pushes" ADD CONSTRAINT "applied_pushes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_by_version" ON "records" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "deleted_records" ON "records" USING btree ("account_id","purged") WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "records_with_media" ON "records" USING btree ("account_id") WHERE media_ids IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tokens_by_account" ON "tokens" USING btree ("account_id");