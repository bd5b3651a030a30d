"""A project's deliverables and their review."""
