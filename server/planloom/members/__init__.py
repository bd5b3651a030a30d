"""Changes to a project's team."""
