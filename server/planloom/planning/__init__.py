"""Drafts, assigns, schedules and forecasts tasks. Imports neither Flask nor the database."""
