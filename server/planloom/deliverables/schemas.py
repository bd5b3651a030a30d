from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from planloom.analysis.schemas import MAX_ITEM_LENGTH
from planloom.deliverables.models import DeliverableStatus
from planloom.outputs.schemas import OutputDetail
from planloom.schema import InputSchema, Schema


class DeliverableDetail(Schema):
    id: UUID
    name: str
    status: DeliverableStatus
    status_updated_at: datetime | None
    submitter_id: UUID | None
    send_back_note: str | None = Field(
        description="Null unless the latest status change sent it back. It can be empty."
    )
    task_ids: list[UUID] = []
    assignee_ids: list[UUID] = Field(
        default=[], description="The assignees of its tasks, those with the most tasks first."
    )
    due_date: date | None = Field(default=None, description="The latest due date of its tasks.")
    outputs: list[OutputDetail] = []


class DeliverableList(Schema):
    deliverables: list[DeliverableDetail]


class DeliverableUpdate(InputSchema):
    name: str = Field(min_length=1, max_length=MAX_ITEM_LENGTH)


class DeliverableCreation(DeliverableUpdate):
    id: UUID


class DeliverableSendBack(InputSchema):
    note: str = Field(default="", max_length=1000)
