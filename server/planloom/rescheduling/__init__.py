"""Previews, applies and undoes new dates for the unfinished tasks of a project."""
