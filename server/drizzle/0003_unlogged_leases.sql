ALTER TABLE "ai_request_leases" SET UNLOGGED;
