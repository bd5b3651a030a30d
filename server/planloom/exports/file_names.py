"""Names that are one valid path segment on Windows, macOS, Linux, iOS and Android."""

import re
import unicodedata
from datetime import date
from uuid import UUID

from planloom.exports.models import ExportFormat
from planloom.names import shorten_file_name

MAX_NAME_BYTES = 120
MAX_SLUG_LENGTH = 40

# Path syntax, control characters, and the direction marks that can disguise an extension.
_UNSAFE_CHARACTERS = re.compile(r'[/\\:*?"<>|\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]')
_WINDOWS_DEVICE_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d) *(\.|$)", re.IGNORECASE)


def build_export_name(project_name: str | None, day: date, export_format: ExportFormat) -> str:
    characters = unicodedata.normalize("NFC", project_name or "").lower()
    # Letters, their combining marks, and numbers.
    words = "".join(c if unicodedata.category(c)[0] in "LMN" else " " for c in characters).split()
    slug = "-".join(words)[:MAX_SLUG_LENGTH].rstrip("-")
    return f"{slug or 'planloom'}-{day}.{export_format}"


def build_entry_name(directory: str, row_id: UUID, file_name: str) -> str:
    """Return an upload's path in the zip, which row_id makes unique."""
    name = shorten_file_name(_UNSAFE_CHARACTERS.sub("_", file_name).strip(". "), MAX_NAME_BYTES)
    if _WINDOWS_DEVICE_NAME.match(name):
        name = f"_{name}"
    return f"{directory}/{row_id}/{name or 'file'}"
