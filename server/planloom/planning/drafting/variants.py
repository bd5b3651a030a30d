"""Narrows a task's kind to a variant, which has steps, an estimate and skills of its own."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import MOBILE_KIND_NAME, Variant, load_variants
from planloom.planning.drafting.language import KindText, VariantText
from planloom.planning.drafting.tasks import Task, get_core
from planloom.planning.drafting.words import list_key_pairs, split_keys


def select_variants(tasks: list[Task], brief: Brief) -> None:
    """A pair of words decides first, then the verb, the head noun and its modifiers."""
    for task in tasks:
        if names_by_keyword := brief.language.variant_names_by_kind.get(task.kind.name):
            verb_keys, group = split_keys(task.phrase.verb), task.phrase.noun_group
            pairs = list_key_pairs(verb_keys + group.keys)
            keywords = (*pairs, *verb_keys, group.head_key, *group.keys)
            task.variant_name = next(filter(None, map(names_by_keyword.get, keywords)), "")


def get_variant(task: Task) -> Variant | None:
    return load_variants()[task.kind.name][task.variant_name] if task.variant_name else None


def get_step_texts(task: Task, brief: Brief) -> KindText | VariantText:
    if task.variant_name:
        return brief.language.variants[task.kind.name][task.variant_name]
    return brief.language.kinds[task.kind.name]


def list_skill_hints(task: Task) -> list[str]:
    core = get_core(task)
    if core and core.kind.name == MOBILE_KIND_NAME:
        return list(core.kind.skills)
    variant = get_variant(task)
    return list(variant.skills if variant and variant.skills else task.kind.skills)
