import os
from datetime import datetime
from http import HTTPStatus
from typing import Literal
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import Field, field_validator
from werkzeug import datastructures

from planloom.analysis.errors import AnalysisErrorCode
from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES
from planloom.analysis.schemas import AnalysisStage, ProjectSummary
from planloom.documents.models import DocumentStatus
from planloom.errors import ApiError, ErrorCode
from planloom.names import normalize_name, shorten_file_name
from planloom.schema import InputSchema, Schema, remove_unstorable_characters

# The longest name that a phone's file system stores.
MAX_FILE_NAME_BYTES = 255


class DocumentUpload(InputSchema):
    id: UUID
    file: FileStorage = Field(json_schema_extra={"maxLength": MAX_FILE_SIZE_BYTES})
    file_name: str = Field(min_length=1, max_length=MAX_FILE_NAME_BYTES)

    @field_validator("file_name", mode="before")
    @classmethod
    def fit_file_name(cls, name: object) -> object:
        """Shorten a long name instead of refusing its file. Cloud drives allow such names."""
        name = remove_unstorable_characters(name)
        if isinstance(name, str):
            return shorten_file_name(normalize_name(name), MAX_FILE_NAME_BYTES)
        return name

    @field_validator("file")
    @classmethod
    def require_file_part(cls, file: object) -> object:
        """flask-openapi's FileStorage also accepts a text field."""
        if not isinstance(file, datastructures.FileStorage):
            raise ValueError("expected a file part")
        return file

    def measure_file(self, max_bytes: int) -> int:
        """Return the file's size in bytes, or refuse a file larger than max_bytes."""
        size_bytes: int = self.file.stream.seek(0, os.SEEK_END)
        self.file.stream.seek(0)
        if size_bytes > max_bytes:
            raise ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE,
                f"file has {size_bytes} bytes; the limit is {max_bytes}",
                {"maxBytes": max_bytes},
                status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            )
        return size_bytes


class SummarySource(Schema):
    """The file that a summary came from."""

    file_name: str
    pages: int | None
    pages_without_text: list[int]


class DocumentOverview(SummarySource):
    id: UUID
    size_bytes: int
    status: DocumentStatus
    stage: AnalysisStage | None
    error: AnalysisErrorCode | Literal["summary_quota_exceeded"] | None
    title: str | None
    created_at: datetime


class DocumentDetail(DocumentOverview):
    summary: ProjectSummary | None = Field(validation_alias="current_summary")


class DocumentList(Schema):
    documents: list[DocumentOverview]


class DocumentSummaryUpdate(InputSchema):
    summary: ProjectSummary
