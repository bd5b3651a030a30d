"""Routing, error responses and rate limits, shared by every feature."""
