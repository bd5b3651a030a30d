"""Rebuilds a document's headings, paragraphs, lists and tables from its lines."""
