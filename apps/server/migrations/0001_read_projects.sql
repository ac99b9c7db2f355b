CREATE TABLE "read_projects" (
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"cursor" text NOT NULL,
	CONSTRAINT "read_projects_user_id_project_id_pk" PRIMARY KEY("user_id","project_id")
);
--> statement-breakpoint
ALTER TABLE "read_projects" ADD CONSTRAINT "read_projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;