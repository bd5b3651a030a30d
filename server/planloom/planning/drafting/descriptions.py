"""Writes a task's description: why it exists, when it is done and what the brief says of it."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import EVALUATION_KIND_NAME, PLAN_KIND_NAME
from planloom.planning.drafting.cleaning import EDGE_CHARACTERS, split_sentences
from planloom.planning.drafting.matching import TermIndex
from planloom.planning.drafting.sizing import MAX_SUBTASKS_PER_TASK
from planloom.planning.drafting.tasks import Origin, Task
from planloom.planning.drafting.variants import get_step_texts

MIN_GOAL_SCORE = 2.0
MIN_SCOPE_SCORE = 2.0
MIN_NOTE_WORD_COUNT = 6
MIN_REPEATED_WORD_COUNT = 4
MAX_NOTE_COUNT = 3
MAX_UNLISTED_COUNT = 10
MAX_GOAL_COUNT = 5
MAX_SENTENCE_LENGTH = 300


def write_descriptions(tasks: list[Task], brief: Brief) -> list[str]:
    language, wording = brief.language, brief.language.wording
    goals = [trim_text(goal.text) for goal in brief.summary.goals]
    goal_index = TermIndex(map(language.extract_terms, goals))
    sentences = list_scope_sentences(brief)
    sentence_index = TermIndex(map(language.extract_terms, sentences))
    descriptions = []
    for task in tasks:
        done_text = get_step_texts(task, brief).done or language.kinds[task.step_kind_name].done
        paragraphs = [describe_origin(task, brief), done_text]
        index = goal_index.find_best_match(task.terms, MIN_GOAL_SCORE)
        # Every task supports a project's only goal.
        is_informative = len(goals) > 1 and task.origin is not Origin.GOAL
        if index is not None and is_informative and not repeats_source(goals[index], task):
            paragraphs.append(wording.related_goal.format(text=goals[index]))
        if is_measured_by_goals(task):
            paragraphs += write_list(wording.goals_heading, goals[:MAX_GOAL_COUNT])
        quotations = list_quotations(task)
        if task.deliverables and not quotations:
            index = sentence_index.find_best_match(task.terms, MIN_SCOPE_SCORE)
            if index is not None and not repeats_source(sentences[index], task):
                quotations = [sentences[index]]
        paragraphs += write_list(wording.notes_heading, quotations)
        descriptions.append("\n\n".join(paragraphs))
    return descriptions


def list_scope_sentences(brief: Brief) -> list[str]:
    return [
        trim_text(sentence)
        for line in brief.summary.scope.splitlines()
        for sentence in split_sentences(line)
        if len(sentence) <= MAX_SENTENCE_LENGTH
    ]


def repeats_source(text: str, task: Task) -> bool:
    """Return whether text contains the name of task, as a list of the deliverables does."""
    name = trim_text(task.source_text.partition(":")[0])
    return len(name.split()) >= MIN_REPEATED_WORD_COUNT and name.casefold() in text.casefold()


def is_measured_by_goals(task: Task) -> bool:
    is_supporting = task.origin is Origin.PROJECT_TYPE
    return is_supporting and task.kind.name in (PLAN_KIND_NAME, EVALUATION_KIND_NAME)


def list_quotations(task: Task) -> list[str]:
    """Return what the document says about task beyond its steps."""
    if task.origin is Origin.PROJECT_TYPE:
        return []
    unlisted_texts = [subtask.source_text for subtask in task.subtasks[MAX_SUBTASKS_PER_TASK:]]
    sentences = [
        note
        for note in task.notes
        if len(note.split()) >= MIN_NOTE_WORD_COUNT and note not in task.source_text
    ]
    return unlisted_texts[:MAX_UNLISTED_COUNT] + sentences[:MAX_NOTE_COUNT]


def write_list(heading: str, texts: list[str]) -> list[str]:
    """Return one paragraph that lists texts under heading, or none when texts is empty."""
    return ["\n".join([heading, *(f"• {text}" for text in texts)])] if texts else []


def describe_origin(task: Task, brief: Brief) -> str:
    wording = brief.language.wording
    templates = {
        Origin.DELIVERABLE: wording.from_deliverable,
        Origin.PART: wording.from_part if task.deliverables else wording.from_scope,
        Origin.GOAL: wording.from_goal,
        Origin.PHASE: wording.from_phase,
        Origin.SCOPE: wording.from_scope,
        Origin.DELIVERED_WORK: wording.from_delivered,
        Origin.PROJECT_TYPE: wording.stage_purposes[task.kind.stage],
    }
    return templates[task.origin].format(
        text=trim_text(task.source_text),
        deliverable=trim_text(task.deliverables[0]) if task.deliverables else "",
        project=trim_text(brief.summary.title),
    )


def trim_text(text: str) -> str:
    return " ".join(text.split()).strip(EDGE_CHARACTERS) or text
