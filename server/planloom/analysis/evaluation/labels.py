"""The format of a label file."""

from pydantic import BaseModel, Field


class LabelledItem(BaseModel):
    text: str
    page: int


class DocumentLabels(BaseModel):
    title: str
    scope: list[str] = Field(min_length=1)
    goals: list[LabelledItem] = []
    deliverables: list[LabelledItem] = []
    risks: list[LabelledItem] = []
    phases: list[LabelledItem] = []
