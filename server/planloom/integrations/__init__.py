"""Reports which optional integrations this server is configured for."""
