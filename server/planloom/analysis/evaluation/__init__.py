"""Scores an analysis engine against labelled PDFs. docs/evaluation.md defines the metric."""
