"""Chooses whose steps a task gets: a variant's, its kind's, or neutral ones when in doubt."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import (
    FEATURE_KIND_NAME,
    GENERAL_KIND_NAME,
    MILESTONE_KIND_NAME,
    MOBILE_KIND_NAME,
    Domain,
    Variant,
    load_variants,
)
from planloom.planning.drafting.language import KindText, Language, VariantText
from planloom.planning.drafting.phrases import SENTENCE_FORMS, Form, Phrase, find_action_verb
from planloom.planning.drafting.tasks import Origin, Task, get_core, is_named, is_software_build
from planloom.planning.drafting.words import get_key, list_key_pairs, split_keys


def select_variants(tasks: list[Task], brief: Brief) -> None:
    """Set the step_kind_name and the variant_name of each task."""
    language = brief.language
    for task in tasks:
        task.step_kind_name = task.kind.name
        task.variant_name = find_variant_name(task, language)
        if not task.variant_name and not is_kind_certain(task, language):
            task.step_kind_name = choose_neutral_kind_name(task)
            task.variant_name = find_variant_name(task, language)


def find_variant_name(task: Task, language: Language) -> str:
    names_by_keyword = language.variant_names_by_kind.get(task.step_kind_name)
    if not names_by_keyword or is_quoted_phase(task):
        return ""
    keywords = list_variant_keywords(task.phrase, language)
    return next(filter(None, map(names_by_keyword.get, keywords)), "")


def list_variant_keywords(phrase: Phrase, language: Language) -> list[str]:
    """A pair of words decides first, then the verb, the head noun and its modifiers.

    The nouns of what users do are only its subject: to browse a list is not to manage one.
    """
    if phrase.form in SENTENCE_FORMS:
        return []
    verb_keys, group = split_keys(phrase.verb), phrase.noun_group
    if phrase.form is Form.CAPABILITY:
        pairs = list_key_pairs(list(phrase.keys[: len(group.keys) + 1]))
        return [*pairs, get_key(find_action_verb(phrase, language)), *verb_keys]
    pairs = list_key_pairs(verb_keys + group.keys)
    return [*pairs, *verb_keys, group.head_key, *group.keys]


def is_kind_certain(task: Task, language: Language) -> bool:
    """A kind's steps make its result, so they fit "build the API" and not "restrict the API"."""
    kind, phrase, text = task.kind, task.phrase, language.kinds[task.kind.name]
    verb = find_action_verb(phrase, language)
    is_own_wording = not task.terms or task.is_core or kind.name == MILESTONE_KIND_NAME
    if is_own_wording or language.kinds_by_verb.get(verb) == kind.name:
        return True
    if f"{get_key(verb)} {phrase.noun_group.head_key}" in text.nouns:
        return True
    if phrase.form in SENTENCE_FORMS or phrase.form is Form.CAPABILITY:
        return False
    is_made = verb in language.grammar.making_verbs or verb in ("", text.title_verb)
    return is_named(task, language) and (is_made or kind.domain is not Domain.SOFTWARE)


def choose_neutral_kind_name(task: Task) -> str:
    """The unrecognized name of a phase can be any work, even in a software project."""
    is_unknown = is_quoted_phase(task) and not task.is_classified
    return FEATURE_KIND_NAME if is_software_build(task) and not is_unknown else GENERAL_KIND_NAME


def is_quoted_phase(task: Task) -> bool:
    """Until duplicates are resolved, a phase's task has a title only when that quotes its name."""
    return task.origin is Origin.PHASE and bool(task.title)


def get_variant(task: Task) -> Variant | None:
    return load_variants()[task.step_kind_name][task.variant_name] if task.variant_name else None


def get_step_texts(task: Task, brief: Brief) -> KindText | VariantText:
    if task.variant_name:
        return brief.language.variants[task.step_kind_name][task.variant_name]
    return brief.language.kinds[task.step_kind_name]


def list_skill_hints(task: Task) -> list[str]:
    core = get_core(task)
    if core and core.kind.name == MOBILE_KIND_NAME:
        return list(core.kind.skills)
    variant = get_variant(task)
    return list(variant.skills if variant and variant.skills else task.kind.skills)
