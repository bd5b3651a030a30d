"""Makes a rule or a condition among the deliverables a step of the task that it concerns."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.matching import TermIndex, measure_containment
from planloom.planning.drafting.phrases import RULE_FORMS
from planloom.planning.drafting.tasks import Task, copy_deliverables

MIN_NAMED_TERM_RATIO = 0.5


def fold_rules(tasks: list[Task], brief: Brief) -> list[Task]:
    """Return tasks, which are in the brief's order, without those that became steps."""
    conditions = {task for task in tasks[1:] if is_condition(task, brief)}
    subjects = [
        task for task in tasks if task.phrase.form not in RULE_FORMS and task not in conditions
    ]
    index = TermIndex(task.terms for task in subjects)
    kept_tasks: list[Task] = []
    for task in tasks:
        if task in conditions and kept_tasks:
            fold_task(task, kept_tasks[-1], task.subtasks)
        elif task.phrase.form in RULE_FORMS and (
            subject := find_subject(task, subjects, index, brief)
        ):
            fold_task(task, subject, [task, *task.subtasks])
        else:
            kept_tasks.append(task)
    return kept_tasks


def is_condition(task: Task, brief: Brief) -> bool:
    """Return whether task only introduces its subtasks, which refine the item before it."""
    return bool(task.subtasks and brief.language.grammar.condition.fullmatch(task.source_text))


def find_subject(rule: Task, tasks: list[Task], index: TermIndex, brief: Brief) -> Task | None:
    """Return the task that rule names, if any. index holds the terms of tasks."""
    scores = index.score_matches(rule.terms)
    for task in (tasks[position] for position in sorted(scores, key=lambda key: -scores[key])):
        name_terms = brief.language.select_terms(task.phrase.noun_group.keys)
        is_concurrent = (task.phase_index, task.is_delivered) == (
            rule.phase_index,
            rule.is_delivered,
        )
        if is_concurrent and measure_containment(name_terms, rule.terms) >= MIN_NAMED_TERM_RATIO:
            return task
    return None


def fold_task(task: Task, target: Task, steps: list[Task]) -> None:
    copy_deliverables(task, target)
    target.subtasks = target.subtasks + steps
    target.notes = target.notes + task.notes
