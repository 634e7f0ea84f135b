DROP TABLE id_checks, underage_refusals;
