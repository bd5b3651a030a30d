"""Writes a task's description: why it exists, when it is done and which goal it serves."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.cleaning import EDGE_CHARACTERS
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.sizing import MAX_SUBTASKS_PER_TASK
from planloom.planning.drafting.tasks import Origin, Task

MIN_GOAL_SCORE = 2.0
MIN_NOTE_WORD_COUNT = 6
MAX_NOTE_COUNT = 3
MAX_UNLISTED_COUNT = 10


def write_descriptions(tasks: list[Task], brief: Brief) -> list[str]:
    language, goals = brief.language, brief.summary.goals
    goal_index = TermIndex(language.extract_terms(goal.text) for goal in goals)
    descriptions = []
    for task in tasks:
        paragraphs = [describe_origin(task, brief), language.kinds[task.kind.name].done]
        index = goal_index.find_best_match(task.terms, MIN_GOAL_SCORE)
        if index is not None and task.origin is not Origin.GOAL:
            paragraphs.append(
                language.wording.related_goal.format(text=trim_text(goals[index].text))
            )
        paragraphs += list_quotations(task, brief)
        descriptions.append("\n\n".join(paragraphs))
    return descriptions


def list_quotations(task: Task, brief: Brief) -> list[str]:
    """Return a paragraph of what the document says about task beyond its steps, if anything."""
    unlisted_texts = [subtask.source_text for subtask in task.subtasks[MAX_SUBTASKS_PER_TASK:]]
    sentences = [note for note in task.notes if len(note.split()) >= MIN_NOTE_WORD_COUNT]
    texts = unlisted_texts[:MAX_UNLISTED_COUNT] + sentences[:MAX_NOTE_COUNT]
    lines = [brief.language.wording.notes_heading, *(f"• {text}" for text in texts)]
    return ["\n".join(lines)] if texts else []


def describe_origin(task: Task, brief: Brief) -> str:
    wording = brief.language.wording
    templates = {
        Origin.DELIVERABLE: wording.from_deliverable,
        Origin.PART: wording.from_part if task.deliverables else wording.from_scope,
        Origin.GOAL: wording.from_goal,
        Origin.PHASE: wording.from_phase,
        Origin.SCOPE: wording.from_scope,
        Origin.PROJECT_TYPE: wording.from_project_type,
    }
    return templates[task.origin].format(
        text=trim_text(task.source_text),
        deliverable=trim_text(task.deliverables[0]) if task.deliverables else "",
    )


def trim_text(text: str) -> str:
    return " ".join(text.split()).strip(EDGE_CHARACTERS) or text
