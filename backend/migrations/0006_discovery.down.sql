DROP FUNCTION create_discovery_profile, refresh_discovery_profile, mark_cell_occupied, delete_trial_passes CASCADE;
DROP TABLE occupied_cells, discovery_profiles, passes, likes;
