ALTER TABLE "ai_request_leases" DROP CONSTRAINT "ai_request_leases_user_id_users_id_fk";
