"""Projects, their members and the access check."""
