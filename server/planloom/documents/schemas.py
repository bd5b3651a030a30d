import os
import unicodedata
from datetime import datetime
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import AfterValidator, Field, field_validator
from werkzeug import datastructures

from planloom.analysis.errors import AnalysisErrorCode
from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES
from planloom.analysis.schemas import AnalysisStage, ProjectSummary
from planloom.documents.models import DocumentStatus
from planloom.errors import ApiError, ErrorCode
from planloom.schema import InputSchema, Schema


def normalize_file_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFC", name).split())


class DocumentUpload(InputSchema):
    id: UUID
    file: FileStorage = Field(json_schema_extra={"maxLength": MAX_FILE_SIZE_BYTES})
    file_name: Annotated[
        str, Field(min_length=1, max_length=255), AfterValidator(normalize_file_name)
    ]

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
