"""Creates the first tasks: from the deliverables, or without any from the scope and the goals."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.cleaning import split_name, split_sentences
from planloom.planning.drafting.phrases import split_list
from planloom.planning.drafting.tasks import Origin, Task, create_task
from planloom.planning.drafting.words import join_keys

MAX_SCOPE_SENTENCE_COUNT = 12
MAX_ENTRY_WORD_COUNT = 7
MIN_BUNDLE_ENTRY_COUNT = 3
MAX_BUNDLE_ENTRY_COUNT = 6


def create_source_tasks(brief: Brief) -> list[Task]:
    if brief.summary.deliverables:
        return merge_duplicates(create_deliverable_tasks(brief))
    return merge_duplicates(create_scope_tasks(brief) + create_goal_tasks(brief))


def create_deliverable_tasks(brief: Brief) -> list[Task]:
    tasks = []
    for item in brief.summary.deliverables:
        for task in split_bundle(item.text, brief) or [
            create_task(item.text, Origin.DELIVERABLE, brief)
        ]:
            task.page = item.page
            task.deliverables = [item.text]
            tasks.append(task)
    return tasks


def split_bundle(text: str, brief: Brief) -> list[Task]:
    """Return a task for each entry when text lists different kinds of work, else no task."""
    name, _ = split_name(text, brief.language)
    entries = [entry.strip() for entry in name.split(", ")]
    if not MIN_BUNDLE_ENTRY_COUNT <= len(entries) <= MAX_BUNDLE_ENTRY_COUNT:
        return []
    if brief.language.grammar.list_opener.search(entries[0]):
        return []
    entries[-1:] = split_list(f" {entries[-1]}", brief.language)
    if any(len(entry.split()) > MAX_ENTRY_WORD_COUNT for entry in entries):
        return []
    tasks = [create_task(entry, Origin.PART, brief) for entry in entries]
    kind_names = [task.kind.name for task in tasks if task.is_classified]
    is_bundle = tasks[0].is_classified and len(set(kind_names)) > 1
    return tasks if is_bundle and 2 * len(kind_names) > len(tasks) else []


def create_goal_tasks(brief: Brief) -> list[Task]:
    return [create_task(goal.text, Origin.GOAL, brief, goal.page) for goal in brief.summary.goals]


def create_scope_tasks(brief: Brief) -> list[Task]:
    """Return a task for each piece of work that the scope lists or states as an instruction."""
    summary, language = brief.summary, brief.language
    page = summary.scope_citation.page if summary.scope_citation else None
    sentences = [part for line in summary.scope.splitlines() for part in split_sentences(line)]
    tasks = []
    for sentence in sentences[:MAX_SCOPE_SENTENCE_COUNT]:
        if not sentence.strip() or language.grammar.exclusion.search(sentence):
            continue
        opening, *rest = language.grammar.list_opener.split(sentence, maxsplit=1)
        entries = split_list("".join(rest), language)
        if len(entries) > 1:
            tasks += [
                create_task(entry, Origin.SCOPE, brief, page)
                for entry in entries[:MAX_SCOPE_SENTENCE_COUNT]
                if len(entry.split()) <= MAX_ENTRY_WORD_COUNT and language.extract_terms(entry)
            ]
        task = create_task(opening if len(entries) > 1 else sentence, Origin.SCOPE, brief, page)
        if task.terms and is_stated_work(task, brief):
            tasks.append(task)
    return tasks


def is_stated_work(task: Task, brief: Brief) -> bool:
    """Return whether a sentence of the scope names work, as opposed to giving background."""
    if brief.language.grammar.statement.match(task.source_text) and not task.phrase.verb:
        return False
    is_statement = task.phrase.verb == brief.language.wording.statement.partition(" ")[0]
    return not is_statement and (task.is_classified or bool(task.phrase.verb))


def merge_duplicates(tasks: list[Task]) -> list[Task]:
    """Return one task for each distinct phrase, with the deliverables of its duplicates."""
    tasks_by_phrase: dict[str, Task] = {}
    for task in tasks:
        phrase = task.phrase
        key = join_keys(f"{phrase.text} {phrase.explanation}") or task.source_text
        first = tasks_by_phrase.setdefault(key, task)
        first.deliverables += [text for text in task.deliverables if text not in first.deliverables]
    return list(tasks_by_phrase.values())
