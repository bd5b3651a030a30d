"""Comments on tasks, with mentions of project members."""
