"""The forecast of a running project."""
