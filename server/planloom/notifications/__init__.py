"""Notifications, deadline reminders, and their delivery by push or mail."""
