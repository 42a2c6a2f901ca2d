CREATE TABLE "ai_usage" (
	"account_id" uuid NOT NULL,
	"tool" text NOT NULL,
	"utc_date" date NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "ai_usage_pkey" PRIMARY KEY("account_id","tool","utc_date")
);
--> statement-breakpoint
ALTER TABLE "ai_usage" ADD CONSTRAINT "ai_usage_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;