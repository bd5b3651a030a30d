"""Normalizes the names of users and of files."""

import unicodedata

MAX_EXTENSION_LENGTH = 12


def normalize_name(name: str) -> str:
    """Compose accents, and reduce each run of whitespace to one space between words."""
    return " ".join(unicodedata.normalize("NFC", name).split())


def shorten_file_name(name: str, max_bytes: int) -> str:
    """Cut name to max_bytes of UTF-8, keeping its extension."""
    if len(name.encode()) <= max_bytes:
        return name
    _, dot, extension = name[-MAX_EXTENSION_LENGTH:].rpartition(".")
    suffix = dot + extension if dot else ""
    stem = name.encode()[: max_bytes - len(suffix.encode())].decode(errors="ignore")
    return stem.rstrip(". ") + suffix
