import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import AfterValidator, Field, HttpUrl

from planloom.documents.schemas import DocumentUpload
from planloom.outputs.models import MAX_OUTPUT_FILE_BYTES
from planloom.schema import InputSchema, Schema

# A digit after the colon is a port, as in example.com:8080.
_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d)", re.IGNORECASE)


def normalize_url(text: str) -> str:
    """Return text as an http or https URL. Without a scheme, https is assumed."""
    has_scheme = _SCHEME_PATTERN.match(text)
    try:
        url = HttpUrl(text if has_scheme else f"https://{text}")
    except ValueError:
        raise ValueError("expected an http or https URL") from None
    if url.username or url.password:
        raise ValueError("expected a URL without a user name or password")
    if not has_scheme and "." not in (url.host or "").strip("."):
        raise ValueError("expected a scheme or a domain name")
    return str(url)


class LinkCreation(InputSchema):
    id: UUID
    url: Annotated[str, Field(min_length=1, max_length=2000), AfterValidator(normalize_url)]
    name: str = Field(default="", max_length=120)


class OutputUpload(DocumentUpload):
    """The same form as a document's, with a file of any type."""

    file: FileStorage = Field(json_schema_extra={"maxLength": MAX_OUTPUT_FILE_BYTES})


class OutputDetail(Schema):
    id: UUID
    author_id: UUID | None
    name: str = Field(description="A file's name, or a link's label, which can be empty.")
    url: str | None = Field(description="Null for a file.")
    size_bytes: int | None = Field(description="Null for a link.")
    created_at: datetime


class OutputList(Schema):
    outputs: list[OutputDetail]
