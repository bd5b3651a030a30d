"""Exports of an account or of one project. docs/export.md describes the files."""
