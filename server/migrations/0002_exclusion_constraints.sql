ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap" EXCLUDE USING gist ("member_id" WITH =, tstzrange("start", "end") WITH &&) DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "pay_periods" ADD CONSTRAINT "pay_periods_no_overlap" EXCLUDE USING gist ("org_id" WITH =, daterange("start", "end", '[]') WITH &&);
