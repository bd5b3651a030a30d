"""The lists that span projects: Projects and My work."""
