"""Reads positioned, styled lines of text from a PDF page."""
