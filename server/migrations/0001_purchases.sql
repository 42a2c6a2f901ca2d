CREATE TABLE "purchases" (
	"account_id" uuid NOT NULL,
	"billing_provider" text NOT NULL,
	"purchase_id" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	"verified_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_pkey" PRIMARY KEY("account_id","billing_provider","purchase_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_purchase_index" ON "purchases" USING btree ("billing_provider","purchase_id");