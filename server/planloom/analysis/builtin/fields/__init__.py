"""Extracts each field of the summary from the document's sections."""
