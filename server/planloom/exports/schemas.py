from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from planloom.exports.models import ExportFormat, ExportStatus
from planloom.schema import InputSchema, Schema


class ExportCreation(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id starts nothing twice.")
    project_id: UUID | None = Field(default=None, description="Null exports the whole account.")
    format: ExportFormat = Field(
        default=ExportFormat.JSON, description="zip is for the account, and csv for a project."
    )


class ExportState(Schema):
    id: UUID
    project_id: UUID | None
    format: ExportFormat
    status: ExportStatus
    file_name: str
    size_bytes: int | None = Field(description="Set when status is ready.")
    created_at: datetime
    expires_at: datetime


class ExportList(Schema):
    exports: list[ExportState] = Field(description="Newest first.")
