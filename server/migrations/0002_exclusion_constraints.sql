ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap" EXCLUDE USING gist ("member_id" WITH =, tstzrange("start", "end") WITH &&) DEFERRABLE INITIALLY DEFERRED;
