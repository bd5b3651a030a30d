"""Creates the first tasks: from the deliverables, or without any from the scope and the goals."""

from collections import defaultdict

from planloom.planning.drafting.brief import GENERAL_TYPE_NAME, Brief
from planloom.planning.drafting.catalog import IMPROVEMENT_KIND_NAME, RESEARCH_KIND_NAME
from planloom.planning.drafting.cleaning import split_name, split_sentences
from planloom.planning.drafting.phrases import NOUN_FORMS, QUOTED_FORMS, Form, split_list
from planloom.planning.drafting.tasks import Origin, Task, copy_deliverables, create_task
from planloom.planning.drafting.words import join_keys

MAX_SCOPE_TASK_COUNT = 20
MAX_ENTRY_COUNT = 12
MAX_ENTRY_WORD_COUNT = 8
MAX_FIRST_ENTRY_EXCESS = 3
MIN_BUNDLE_ENTRY_COUNT = 3
MAX_BUNDLE_ENTRY_COUNT = 10


def create_deliverable_tasks(brief: Brief) -> list[Task]:
    tasks = []
    for item in brief.summary.deliverables:
        bundled_tasks = split_bundle(item.text, brief)
        for task in bundled_tasks or [create_task(item.text, Origin.DELIVERABLE, brief)]:
            task.page = item.page
            task.is_delivered = bool(brief.language.grammar.delivered_marker.search(item.text))
            task.deliverables = [item.text]
            tasks.append(task)
    return merge_duplicates(tasks, brief)


def split_bundle(text: str, brief: Brief) -> list[Task]:
    """Return a task for each entry when text lists different kinds of work, else no task."""
    name, _ = split_name(text, brief.language)
    *entries, last_entries = name.split(", ")
    if not entries or brief.language.grammar.list_opener.search(", ".join(entries[:2]) + " "):
        return []
    entries += split_list(f" {last_entries}", brief.language)
    if not MIN_BUNDLE_ENTRY_COUNT <= len(entries) <= MAX_BUNDLE_ENTRY_COUNT:
        return []
    if any(len(entry.split()) > MAX_ENTRY_WORD_COUNT for entry in entries):
        return []
    tasks = [create_task(entry, Origin.PART, brief) for entry in entries]
    if any(task.phrase.form not in NOUN_FORMS for task in tasks):
        return []
    # In "API for orders, clients and invoices", the entries are the parts of one product.
    if tasks[0].kind.split_count and brief.language.grammar.purpose_opener.search(entries[0]):
        return []
    recognized_count = sum(task.is_classified or bool(task.phrase.verb) for task in tasks)
    is_varied = len({task.kind.name for task in tasks if task.is_classified}) > 1
    is_bundle = tasks[0].is_classified and is_varied and 2 * recognized_count > len(tasks)
    return tasks if is_bundle else []


def create_outline_tasks(brief: Brief) -> list[Task]:
    """Return tasks from the scope and the goals, or else from the title."""
    summary = brief.summary
    goal_tasks = [create_task(goal.text, Origin.GOAL, brief, goal.page) for goal in summary.goals]
    goal_tasks = [task for task in goal_tasks if is_goal_work(task, brief)]
    # A scope from a PDF is mostly background, so it serves only when nothing else does.
    is_scope_needed = not summary.scope_citation or not (goal_tasks or summary.phases)
    tasks = (create_scope_tasks(brief) if is_scope_needed else []) + goal_tasks
    if not tasks and brief.project_type.name == GENERAL_TYPE_NAME:
        tasks.append(create_task(summary.title, Origin.SCOPE, brief))
    return merge_duplicates(tasks, brief)


def is_goal_work(task: Task, brief: Brief) -> bool:
    """Return whether a goal names work, as opposed to an outcome such as "500 subscribers".

    An improvement is the outcome of a type's outline, so it is work only where there is none.
    """
    if brief.language.grammar.section_name.fullmatch(task.source_text):
        return False
    if task.kind.name == IMPROVEMENT_KIND_NAME:
        return brief.project_type.name == GENERAL_TYPE_NAME
    if task.phrase.form is Form.NOUN:
        return task.is_classified and not task.phrase.complement[:1].isdigit()
    return bool(task.phrase.verb)


def create_scope_tasks(brief: Brief) -> list[Task]:
    """Return a task for each piece of work that the scope lists or states as an instruction."""
    summary, grammar = brief.summary, brief.language.grammar
    page = summary.scope_citation.page if summary.scope_citation else None
    sentences = [part for line in summary.scope.splitlines() for part in split_sentences(line)]
    tasks = []
    for sentence in sentences[:MAX_SCOPE_TASK_COUNT]:
        if not sentence.strip() or grammar.exclusion.search(sentence):
            continue
        if bundled_tasks := split_bundle(sentence, brief):
            tasks += bundled_tasks
            continue
        opening, *rest = grammar.list_opener.split(sentence, maxsplit=1)
        entry_tasks = create_entry_tasks("".join(rest), page, brief)
        task = create_task(opening if entry_tasks else sentence, Origin.SCOPE, brief, page)
        entry_tasks = [entry for entry in entry_tasks if entry.phrase.form not in QUOTED_FORMS]
        if task.terms and is_stated_work(task):
            tasks.append(task)
            if task.kind.split_count:
                task.subtasks, entry_tasks = entry_tasks, []
        tasks += entry_tasks
    return tasks[:MAX_SCOPE_TASK_COUNT]


def create_entry_tasks(text: str, page: int | None, brief: Brief) -> list[Task]:
    """Return a task for each entry when text is a list of short entries, else no task."""
    entries = split_list(text, brief.language)[:MAX_ENTRY_COUNT]
    is_list = len(entries) == 2 or (len(entries) > 2 and "," in text)
    word_counts = [len(entry.split()) for entry in entries]
    if not is_list or max(word_counts) > MAX_ENTRY_WORD_COUNT:
        return []
    # In "a file that joins sales, stock and prices", the list starts inside the first entry.
    if word_counts[0] > word_counts[1] + MAX_FIRST_ENTRY_EXCESS:
        return []
    tasks = [create_task(entry, Origin.PART, brief, page) for entry in entries]
    # In "a detailed yet balanced, readable guide", the comma separates adjectives.
    first_phrase = tasks[0].phrase
    if first_phrase.form is Form.NOUN and brief.language.grammar.incomplete_ending.search(
        entries[0]
    ):
        return []
    return [task for task in tasks if task.terms]


def is_stated_work(task: Task) -> bool:
    """Return whether a sentence of the scope names work, as opposed to giving background."""
    if task.phrase.form is Form.NOUN:
        return task.is_named_by_head and task.kind.name != RESEARCH_KIND_NAME
    return task.phrase.form is Form.IMPERATIVE


def merge_duplicates(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return one task for each distinct phrase, with the deliverables of its duplicates."""
    function_words = brief.language.grammar.function_words
    distinct_tasks = []
    tasks_by_key: dict[str, list[Task]] = defaultdict(list)
    for task in tasks:
        words = [word for word in task.phrase.text.split() if word not in function_words]
        namesakes = tasks_by_key[join_keys(" ".join(words)) or task.source_text]
        first = next((other for other in namesakes if not has_other_explanation(task, other)), None)
        if first is None:
            namesakes.append(task)
            distinct_tasks.append(task)
        else:
            copy_deliverables(task, first)
    return distinct_tasks


def has_other_explanation(first: Task, second: Task) -> bool:
    return len({first.phrase.explanation, second.phrase.explanation} - {""}) > 1
