"""Tasks before assignment and scheduling, and the interface of the engines that draft them."""

from typing import Annotated, Protocol

from pydantic import ConfigDict, Field

from planloom.analysis.schemas import (
    MAX_ITEM_COUNT,
    MAX_ITEM_LENGTH,
    MAX_PHASE_NAME_LENGTH,
    ProjectSummary,
    WorkItem,
)
from planloom.schema import InputSchema

MAX_STEP_COUNT = 100
MAX_DEPENDENCY_COUNT = 100

TaskTitle = Annotated[str, Field(min_length=1, max_length=120)]
TaskDescription = Annotated[str, Field(max_length=10_000)]
PhaseName = Annotated[str, Field(max_length=MAX_PHASE_NAME_LENGTH)]
EstimateDays = Annotated[int, Field(ge=1, le=365)]
ItemText = Annotated[str, Field(min_length=1, max_length=MAX_ITEM_LENGTH)]


class TechStep(InputSchema):
    model_config = ConfigDict(frozen=True)

    text: ItemText
    done: bool = False


class TaskDraft(InputSchema):
    id: str = Field(min_length=1, max_length=64, description="Unique within one plan.")
    title: TaskTitle
    description: TaskDescription = ""
    tech_steps: list[TechStep] = Field(default=[], max_length=MAX_STEP_COUNT)
    deliverables: list[ItemText] = Field(
        default=[],
        max_length=MAX_ITEM_COUNT,
        description="The exact texts of the summary's deliverables that this task works on.",
    )
    risks: list[ItemText] = Field(default=[], max_length=MAX_ITEM_COUNT)
    phase: PhaseName = ""
    estimate_days: EstimateDays
    depends_on: list[str] = Field(default=[], max_length=MAX_DEPENDENCY_COUNT)
    source_page: int | None = None
    skill_hints: list[ItemText] = Field(
        default=[],
        max_length=10,
        description='Skills that the work needs, most important first, such as "backend" or "UX".',
    )


class ExistingTask(InputSchema):
    """A task that the project already has. Drafting proposes only work that none of them covers."""

    id: str
    title: str
    deliverables: list[str] = []


class DraftRequest(InputSchema):
    summary: ProjectSummary
    work_items: list[WorkItem] = []
    analyzed_deliverables: list[str] = Field(
        default=[],
        description=(
            "The texts of the deliverables that analysis found, before the owner edited the "
            "summary. Pass them with work_items, so that work on a deleted one is not proposed."
        ),
    )
    existing_tasks: list[ExistingTask] = []


class DraftingError(Exception):
    """The engine could not produce valid drafts."""


class TaskDrafter(Protocol):
    def draft_tasks(self, request: DraftRequest) -> list[TaskDraft]:
        """Return acyclic drafts that depend only on one another, or raise DraftingError."""
        ...
