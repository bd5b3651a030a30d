"""Users, their profile and their quotas."""
