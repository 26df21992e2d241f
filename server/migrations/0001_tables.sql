CREATE TYPE "public"."request_state" AS ENUM('pending', 'approved', 'denied', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_kind" AS ENUM('accrual', 'expiry', 'late_expiry', 'opening', 'correction', 'adjustment', 'request', 'approval', 'denial', 'cancellation', 'shortening', 'recount');--> statement-breakpoint
CREATE TYPE "public"."half_day_part" AS ENUM('am', 'pm');--> statement-breakpoint
CREATE TYPE "public"."leave_event_kind" AS ENUM('submitted', 'recorded', 'approved', 'denied', 'cancelled', 'shortened', 'recounted');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('employee', 'manager', 'hod', 'admin');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'inactive');--> statement-breakpoint
CREATE TYPE "public"."pay_type" AS ENUM('hourly', 'salaried');--> statement-breakpoint
CREATE TYPE "public"."message_audience" AS ENUM('direct', 'team', 'all');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('punches', 'leave', 'schedule', 'pay', 'reports', 'messages');--> statement-breakpoint
CREATE TYPE "public"."pay_period_state" AS ENUM('draft', 'finalized');--> statement-breakpoint
CREATE TYPE "public"."conflict_state" AS ENUM('pending', 'resolved', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."punch_source" AS ENUM('app', 'correction');--> statement-breakpoint
CREATE TYPE "public"."punch_status" AS ENUM('open', 'closed', 'corrected', 'voided');--> statement-breakpoint
CREATE TYPE "public"."revision_action" AS ENUM('use_device_time', 'keep_server_time', 'add', 'edit', 'close', 'void');--> statement-breakpoint
CREATE TYPE "public"."tap_flag" AS ENUM('clock_skew', 'late_sync');--> statement-breakpoint
CREATE TYPE "public"."tap_kind" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TYPE "public"."report_type" AS ENUM('hours', 'overtime', 'absence', 'leave-usage', 'efficiency');--> statement-breakpoint
CREATE TYPE "public"."request_kind" AS ENUM('swap', 'change', 'punchCorrection');--> statement-breakpoint
CREATE TYPE "public"."shift_state" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"member_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booked_dates" (
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"leave_request_id" uuid NOT NULL,
	"date" date NOT NULL,
	"days" numeric(14, 6) NOT NULL,
	CONSTRAINT "booked_dates_leave_request_id_date_pk" PRIMARY KEY("leave_request_id","date")
);
--> statement-breakpoint
CREATE TABLE "leave_accounts" (
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"accrual_days_per_month" numeric(14, 6),
	"cap_days" numeric(14, 6),
	"settled_month" text,
	"notified_loss_date" date,
	CONSTRAINT "leave_accounts_leave_type_id_member_id_pk" PRIMARY KEY("leave_type_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "leave_policies" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"text" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leave_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"paid" boolean NOT NULL,
	"accrual_days_per_month" numeric(14, 6) NOT NULL,
	"cap_days" numeric(14, 6) NOT NULL,
	"carry_over" boolean DEFAULT true NOT NULL,
	"requires_balance" boolean DEFAULT true NOT NULL,
	"accrual_start_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"kind" "ledger_entry_kind" NOT NULL,
	"date" date NOT NULL,
	"accrued_days" numeric(14, 6) DEFAULT 0 NOT NULL,
	"used_days" numeric(14, 6) DEFAULT 0 NOT NULL,
	"pending_days" numeric(14, 6) DEFAULT 0 NOT NULL,
	"days" numeric(14, 6) GENERATED ALWAYS AS (accrued_days - used_days - pending_days) STORED NOT NULL,
	"withheld_days" numeric(14, 6) DEFAULT 0 NOT NULL,
	"accrual_limit_days" numeric(14, 6),
	"opening_days" numeric(14, 6),
	"actor_id" uuid,
	"leave_request_id" uuid,
	"corrected_entry_id" uuid,
	"reason" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leave_dates" (
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"leave_request_id" uuid NOT NULL,
	"date" date NOT NULL,
	"days" numeric(2, 1) NOT NULL,
	CONSTRAINT "leave_dates_leave_request_id_date_pk" PRIMARY KEY("leave_request_id","date")
);
--> statement-breakpoint
CREATE TABLE "leave_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"leave_request_id" uuid NOT NULL,
	"kind" "leave_event_kind" NOT NULL,
	"days" numeric(4, 1) NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leave_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"state" "request_state" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decider_id" uuid,
	"decided_at" timestamp (3) with time zone,
	"comment" text DEFAULT '' NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"half_day" boolean NOT NULL,
	"half_day_part" "half_day_part",
	"days" numeric(4, 1) NOT NULL,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "leave_work_patterns" (
	"leave_request_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"shift_dates" jsonb NOT NULL,
	"weekday_periods" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" "member_role" DEFAULT 'employee' NOT NULL,
	"status" "member_status" DEFAULT 'invited' NOT NULL,
	"team_id" uuid,
	"manager_id" uuid,
	"full_name" text NOT NULL,
	"job_title" text DEFAULT '' NOT NULL,
	"hire_date" date NOT NULL,
	"deactivation_date" date,
	"gap_start_date" date,
	"gap_end_date" date,
	"working_weekdays" smallint[] DEFAULT '{1,2,3,4,5}' NOT NULL,
	"hours_per_day" numeric(4, 2) DEFAULT 8 NOT NULL,
	"pay_type" "pay_type" DEFAULT 'hourly' NOT NULL,
	"hourly_rate" numeric(13, 4),
	"annual_salary" numeric(15, 2),
	"tax_rate_pct" numeric(7, 4),
	"disability_rate_pct" numeric(7, 4),
	"pay_change_date" date,
	"insurance_plan" text DEFAULT '' NOT NULL,
	"insurance_policy_no" text DEFAULT '' NOT NULL,
	"bank_ref_masked" text DEFAULT '' NOT NULL,
	"benefits" text[] DEFAULT '{}' NOT NULL,
	"privileges" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "progress_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"date" date NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"manager_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"audience" "message_audience" NOT NULL,
	"target_id" uuid,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_markers" (
	"org_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"last_read_number" integer DEFAULT 0 NOT NULL,
	"last_emailed_number" integer DEFAULT 0 NOT NULL,
	"emailed_at" timestamp (3) with time zone,
	CONSTRAINT "thread_markers_thread_id_member_id_pk" PRIMARY KEY("thread_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"audience" "message_audience" NOT NULL,
	"target_id" uuid,
	"author_id" uuid NOT NULL,
	"excerpt" text NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"last_sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"category" "notification_category" NOT NULL,
	"is_email_enabled" boolean DEFAULT true NOT NULL,
	"is_alert_enabled" boolean DEFAULT true NOT NULL,
	CONSTRAINT "notification_preferences_member_id_category_pk" PRIMARY KEY("member_id","category")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"category" "notification_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"should_alert" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"currency" text NOT NULL,
	"week_start" smallint NOT NULL,
	"overtime_weekly_hours" numeric(5, 2) DEFAULT 40 NOT NULL,
	"overtime_multiplier" numeric(5, 3) DEFAULT 1.5 NOT NULL,
	"tax_rate_pct" numeric(7, 4),
	"disability_rate_pct" numeric(7, 4),
	"pay_change_dates" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_periods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"periods_per_year" numeric(13, 10) NOT NULL,
	"state" "pay_period_state" DEFAULT 'draft' NOT NULL,
	"finalizer_id" uuid,
	"finalized_at" timestamp (3) with time zone,
	CONSTRAINT "pay_periods_order_check" CHECK ("end" >= "start")
);
--> statement-breakpoint
CREATE TABLE "payslips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"period_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"bonus" numeric(15, 2) DEFAULT 0 NOT NULL,
	"bonus_direct_deposit" boolean DEFAULT false NOT NULL,
	"gross_adjustment" numeric(15, 2) DEFAULT 0 NOT NULL,
	"adjustment_reason" text DEFAULT '' NOT NULL,
	"statement" jsonb,
	"reconciled_time" jsonb
);
--> statement-breakpoint
CREATE TABLE "punch_revisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"punch_id" uuid NOT NULL,
	"action" "revision_action" NOT NULL,
	"previous_in_at" timestamp (3) with time zone,
	"previous_out_at" timestamp (3) with time zone,
	"in_at" timestamp (3) with time zone NOT NULL,
	"out_at" timestamp (3) with time zone,
	"reason" text DEFAULT '' NOT NULL,
	"request_id" uuid,
	"actor_id" uuid NOT NULL,
	"is_self_reviewed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "punches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"in_at" timestamp (3) with time zone NOT NULL,
	"out_at" timestamp (3) with time zone,
	"device_in_at" timestamp (3) with time zone,
	"device_out_at" timestamp (3) with time zone,
	"in_flag" "tap_flag",
	"out_flag" "tap_flag",
	"is_length_reviewed" boolean DEFAULT false NOT NULL,
	"is_long_session_notified" boolean DEFAULT false NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"source" "punch_source" NOT NULL,
	"status" "punch_status" NOT NULL,
	CONSTRAINT "punches_order_check" CHECK (out_at >= in_at),
	CONSTRAINT "punches_open_check" CHECK (status = 'voided' or (status = 'open') = (out_at is null))
);
--> statement-breakpoint
CREATE TABLE "taps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"punch_id" uuid,
	"kind" "tap_kind" NOT NULL,
	"device_time" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"queued_ms" bigint NOT NULL,
	"note" text NOT NULL,
	"conflict_state" "conflict_state",
	"reviewer_id" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"review_comment" text
);
--> statement-breakpoint
CREATE TABLE "report_share_items" (
	"org_id" uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"item_index" integer NOT NULL,
	"item" jsonb NOT NULL,
	CONSTRAINT "report_share_items_share_id_item_index_pk" PRIMARY KEY("share_id","item_index")
);
--> statement-breakpoint
CREATE TABLE "report_shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"type" "report_type" NOT NULL,
	"range" jsonb NOT NULL,
	"snapshot" jsonb NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_ids" uuid[] NOT NULL,
	"note" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"state" "request_state" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decider_id" uuid,
	"decided_at" timestamp (3) with time zone,
	"comment" text DEFAULT '' NOT NULL,
	"kind" "request_kind" NOT NULL,
	"payload" jsonb NOT NULL,
	"snapshot" jsonb,
	"date" date NOT NULL,
	"colleague_id" uuid,
	"accepted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"break_min" integer NOT NULL,
	"label" text NOT NULL,
	"week_key" text NOT NULL,
	"state" "shift_state" DEFAULT 'draft' NOT NULL,
	CONSTRAINT "shifts_order_check" CHECK ("end" > start)
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploader_id_members_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booked_dates" ADD CONSTRAINT "booked_dates_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booked_dates" ADD CONSTRAINT "booked_dates_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booked_dates" ADD CONSTRAINT "booked_dates_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booked_dates" ADD CONSTRAINT "booked_dates_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_accounts" ADD CONSTRAINT "leave_accounts_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_accounts" ADD CONSTRAINT "leave_accounts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_accounts" ADD CONSTRAINT "leave_accounts_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_policies" ADD CONSTRAINT "leave_policies_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_types" ADD CONSTRAINT "leave_types_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_corrected_entry_id_ledger_entries_id_fk" FOREIGN KEY ("corrected_entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_dates" ADD CONSTRAINT "leave_dates_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_dates" ADD CONSTRAINT "leave_dates_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_dates" ADD CONSTRAINT "leave_dates_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_events" ADD CONSTRAINT "leave_events_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_events" ADD CONSTRAINT "leave_events_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_events" ADD CONSTRAINT "leave_events_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_decider_id_members_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_work_patterns" ADD CONSTRAINT "leave_work_patterns_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_work_patterns" ADD CONSTRAINT "leave_work_patterns_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_markers" ADD CONSTRAINT "thread_markers_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_markers" ADD CONSTRAINT "thread_markers_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_markers" ADD CONSTRAINT "thread_markers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_periods" ADD CONSTRAINT "pay_periods_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_periods" ADD CONSTRAINT "pay_periods_finalizer_id_members_id_fk" FOREIGN KEY ("finalizer_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_period_id_pay_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."pay_periods"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_revisions" ADD CONSTRAINT "punch_revisions_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_revisions" ADD CONSTRAINT "punch_revisions_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_revisions" ADD CONSTRAINT "punch_revisions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_revisions" ADD CONSTRAINT "punch_revisions_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punches" ADD CONSTRAINT "punches_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taps" ADD CONSTRAINT "taps_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taps" ADD CONSTRAINT "taps_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taps" ADD CONSTRAINT "taps_punch_id_punches_id_fk" FOREIGN KEY ("punch_id") REFERENCES "public"."punches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taps" ADD CONSTRAINT "taps_reviewer_id_members_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_share_items" ADD CONSTRAINT "report_share_items_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_share_items" ADD CONSTRAINT "report_share_items_share_id_report_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."report_shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_decider_id_members_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_colleague_id_members_id_fk" FOREIGN KEY ("colleague_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "documents_member_id_created_at_id_index" ON "documents" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "holidays_org_id_date_index" ON "holidays" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "booked_dates_totals_index" ON "booked_dates" USING btree ("leave_type_id","org_id","member_id","date","days");--> statement-breakpoint
CREATE UNIQUE INDEX "leave_types_name_index" ON "leave_types" USING btree ("org_id",lower(name));--> statement-breakpoint
CREATE INDEX "ledger_entries_totals_index" ON "ledger_entries" USING btree ("leave_type_id","org_id","member_id","date","days","accrued_days","used_days","pending_days");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_once_a_month_index" ON "ledger_entries" USING btree ("member_id","leave_type_id","kind",date_trunc('month', date::timestamp)) WHERE kind in ('accrual', 'expiry');--> statement-breakpoint
CREATE INDEX "leave_dates_member_id_date_index" ON "leave_dates" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "leave_dates_org_id_date_index" ON "leave_dates" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "leave_events_leave_request_id_index" ON "leave_events" USING btree ("leave_request_id");--> statement-breakpoint
CREATE INDEX "leave_requests_member_id_start_date_index" ON "leave_requests" USING btree ("member_id","start_date");--> statement-breakpoint
CREATE INDEX "leave_requests_leave_type_id_index" ON "leave_requests" USING btree ("leave_type_id");--> statement-breakpoint
CREATE INDEX "leave_requests_org_id_start_date_id_index" ON "leave_requests" USING btree ("org_id","start_date","id");--> statement-breakpoint
CREATE INDEX "leave_requests_org_id_state_start_date_index" ON "leave_requests" USING btree ("org_id","state","start_date");--> statement-breakpoint
CREATE INDEX "leave_requests_org_id_end_date_start_date_index" ON "leave_requests" USING btree ("org_id","end_date","start_date");--> statement-breakpoint
CREATE INDEX "leave_requests_org_id_decided_at_id_index" ON "leave_requests" USING btree ("org_id","decided_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_email_org_id_index" ON "members" USING btree ("email","org_id");--> statement-breakpoint
CREATE INDEX "members_org_id_full_name_id_index" ON "members" USING btree ("org_id","full_name","id");--> statement-breakpoint
CREATE INDEX "members_org_id_role_index" ON "members" USING btree ("org_id","role");--> statement-breakpoint
CREATE INDEX "members_manager_id_index" ON "members" USING btree ("manager_id");--> statement-breakpoint
CREATE INDEX "members_team_id_index" ON "members" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "progress_notes_member_id_index" ON "progress_notes" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_org_id_name_unique" ON "teams" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "teams_org_id_name_index" ON "teams" USING btree ("org_id","name");--> statement-breakpoint
CREATE INDEX "teams_manager_id_index" ON "teams" USING btree ("manager_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sequence_number_index" ON "messages" USING btree ("thread_id","sequence_number");--> statement-breakpoint
CREATE INDEX "thread_markers_thread_id_last_read_number_index" ON "thread_markers" USING btree ("thread_id","last_read_number");--> statement-breakpoint
CREATE INDEX "threads_org_id_audience_last_sent_at_index" ON "threads" USING btree ("org_id","audience","last_sent_at");--> statement-breakpoint
CREATE INDEX "threads_author_id_index" ON "threads" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "threads_target_id_index" ON "threads" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "notifications_member_id_created_at_id_index" ON "notifications" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("member_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "pay_periods_org_id_start_index" ON "pay_periods" USING btree ("org_id","start");--> statement-breakpoint
CREATE UNIQUE INDEX "payslips_period_id_member_id_index" ON "payslips" USING btree ("period_id","member_id");--> statement-breakpoint
CREATE INDEX "payslips_member_id_index" ON "payslips" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "punch_revisions_punch_id_index" ON "punch_revisions" USING btree ("punch_id");--> statement-breakpoint
CREATE INDEX "punch_revisions_org_id_created_at_index" ON "punch_revisions" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "punches_member_id_in_at_index" ON "punches" USING btree ("member_id","in_at");--> statement-breakpoint
CREATE INDEX "punches_org_id_in_at_id_index" ON "punches" USING btree ("org_id","in_at","id");--> statement-breakpoint
CREATE INDEX "punches_device_time_index" ON "punches" USING btree ("org_id","device_in_at") WHERE in_flag is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "punches_one_open_index" ON "punches" USING btree ("member_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "punches_review_index" ON "punches" USING btree ("org_id","member_id") WHERE (in_flag is not null or out_flag is not null or (not is_length_reviewed and (out_at is null or out_at - in_at > interval '57600000 ms')));--> statement-breakpoint
CREATE UNIQUE INDEX "taps_member_id_client_id_index" ON "taps" USING btree ("member_id","client_id");--> statement-breakpoint
CREATE INDEX "taps_conflict_index" ON "taps" USING btree ("org_id","conflict_state","member_id") WHERE conflict_state is not null;--> statement-breakpoint
CREATE INDEX "report_shares_org_id_sent_at_id_index" ON "report_shares" USING btree ("org_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "requests_member_id_created_at_id_index" ON "requests" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_org_id_created_at_id_index" ON "requests" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_org_id_state_date_index" ON "requests" USING btree ("org_id","state","date");--> statement-breakpoint
CREATE INDEX "requests_org_id_decided_at_id_index" ON "requests" USING btree ("org_id","decided_at","id");--> statement-breakpoint
CREATE INDEX "requests_colleague_id_index" ON "requests" USING btree ("colleague_id");--> statement-breakpoint
CREATE INDEX "shifts_member_id_start_index" ON "shifts" USING btree ("member_id","start");--> statement-breakpoint
CREATE INDEX "shifts_by_start_index" ON "shifts" USING btree ("org_id","start","id","end","state","member_id");