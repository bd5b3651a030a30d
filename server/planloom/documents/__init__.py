"""Uploaded PDFs and their analysis."""
