"""Generates a preview of tasks, lets the owner edit it, and turns it into tasks."""
