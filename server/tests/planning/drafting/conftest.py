import pytest

from planloom.analysis.schemas import ProjectSummary, WorkItem
from planloom.planning.drafting import BuiltinDrafter
from planloom.planning.drafts import DraftRequest


@pytest.fixture
def draft_plan():
    """Return a function that drafts a summary whose items are plain strings."""

    def draft(title="Booking web app", *, work_items=(), phases=(), **fields):
        request_fields = {
            name: fields.pop(name)
            for name in ("existing_tasks", "analyzed_deliverables")
            if name in fields
        }
        for name in ("goals", "deliverables", "risks"):
            items = fields.get(name, [])
            fields[name] = [{"text": item} if isinstance(item, str) else item for item in items]
        phase_fields = [{"name": item} if isinstance(item, str) else item for item in phases]
        summary = ProjectSummary(title=title, phases=phase_fields, **fields)
        items = [WorkItem(parent_text=parent, text=text, page=3) for parent, text in work_items]
        request = DraftRequest(summary=summary, work_items=items, **request_fields)
        return BuiltinDrafter().draft_tasks(request)

    return draft


@pytest.fixture
def draft_by_title(draft_plan):
    """Like draft_plan, but the function returns the drafts by title."""
    return lambda *arguments, **fields: {
        draft.title: draft for draft in draft_plan(*arguments, **fields)
    }
