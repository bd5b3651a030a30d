"""Turns a PDF into a cited summary. Imports neither Flask nor the database."""
