"""The Planloom server."""
