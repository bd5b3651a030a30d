"""Loads the vocabulary and templates of each language in data/, and detects a text's language."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable
from functools import cache, cached_property
from typing import Annotated

from pydantic import BeforeValidator

from planloom.planning.drafting.catalog import (
    DataModel,
    Stage,
    read_data_file,
    read_stage_files,
    split_commas,
)
from planloom.planning.drafting.words import WORD_PATTERN, get_key, get_stem, join_keys, split_keys

LANGUAGE_CODES = ("en", "es", "fr")


def compile_pattern(source: str) -> re.Pattern[str]:
    return re.compile(source, re.IGNORECASE | re.VERBOSE)


def split_keywords(text: str) -> list[str]:
    return [join_keys(entry) for entry in split_commas(text)]


def split_pairs(text: str) -> dict[str, str]:
    pairs = (entry.partition(":") for entry in split_commas(text))
    return {key: value.strip() for key, _, value in pairs}


Pattern = Annotated[re.Pattern[str], BeforeValidator(compile_pattern)]
Rewrites = list[tuple[Pattern, str]]
WordSet = Annotated[frozenset[str], BeforeValidator(split_commas)]
WordMap = Annotated[dict[str, str], BeforeValidator(split_pairs)]
KeywordSet = Annotated[frozenset[str], BeforeValidator(split_keywords)]


class Compounds(DataModel):
    modifiers: WordSet
    heads: KeywordSet


class Grammar(DataModel):
    """data/en/grammar.toml documents the fields."""

    head_is_last: bool
    function_words: WordSet
    determiners: WordSet
    particles: WordSet
    vague_words: KeywordSet
    proper_nouns: WordSet
    name_prepositions: WordSet
    verbs: WordSet
    sentence_verbs: WordSet
    compounds: list[Compounds]
    adjectives: WordSet
    noun_gerunds: WordSet
    user_verbs: WordSet
    making_verbs: WordSet
    checking_verbs: WordSet
    behavior_verbs: WordSet
    chore_verbs: WordSet
    small_words: KeywordSet
    large_words: KeywordSet
    irregular_forms: WordMap
    gerund_endings: list[tuple[str, str]]
    participle_endings: list[tuple[str, str]]
    leading_participles: WordSet
    action_nouns: WordMap
    label: Pattern
    present_endings: list[tuple[str, str]]
    finite_verb: Pattern
    unlisted_verb: Pattern
    noun_continuation: Pattern
    malformed_noun_group: Pattern
    condition: Pattern
    noun_rewrites: Rewrites
    non_heads: KeywordSet
    head_verbs: WordMap
    prose: Pattern
    obligation: Pattern
    non_work: Pattern
    section_name: Pattern
    priority_name: Pattern
    delivered_marker: Pattern
    milestone_name: Pattern
    vague_object: Pattern
    stated_duration: Pattern
    user_reference: Pattern
    passive: list[Pattern]
    action_noun: list[Pattern]
    statement: Pattern
    exclusion: Pattern
    list_opener: Pattern
    purpose_opener: Pattern
    list_separator: Pattern
    head_end: Pattern
    boundaries: list[Pattern]
    weak_boundaries: list[Pattern]
    incomplete_ending: Pattern
    rewrites: Rewrites
    feature_rewrites: Rewrites
    verb_opener: Pattern
    capability: Pattern
    capability_rewrites: Rewrites
    statement_rewrites: Rewrites
    articles: list[tuple[Pattern, str]]
    contractions: Rewrites


class VariantText(DataModel):
    """docs/task-drafting.md documents the fields."""

    keywords: KeywordSet
    done: str = ""
    steps: list[str]


class KindText(DataModel):
    """docs/task-drafting.md documents the fields."""

    nouns: KeywordSet = frozenset()
    weak_nouns: KeywordSet = frozenset()
    verbs: WordSet = frozenset()
    weak_verbs: WordSet = frozenset()
    risks: KeywordSet = frozenset()
    title_verb: str
    step_verb: str
    subject: str = ""
    done: str
    steps: list[str]


class ProjectTypeText(DataModel):
    """data/en/projects.toml documents the fields."""

    keywords: KeywordSet
    phases: list[str]
    tasks: list[tuple[str, str]]


class Wording(DataModel):
    """data/en/projects.toml documents the fields."""

    general_headings: KeywordSet
    criteria_headings: KeywordSet
    stage_names: list[KeywordSet]
    capability: str
    statement: str
    prose_title: str
    notes_heading: str
    feature_title: str
    requirement_step: str
    milestone_title: str
    phase_title: str
    criteria_title: str
    delivered_title: str
    quotation: str
    part_title: str
    core_title: str
    purpose_part: str
    goals_heading: str
    from_deliverable: str
    from_part: str
    from_goal: str
    from_phase: str
    from_scope: str
    from_delivered: str
    stage_purposes: list[str]
    related_goal: str
    risk_step: str
    types: dict[str, ProjectTypeText]


class Language(DataModel):
    grammar: Grammar
    kinds: dict[str, KindText]
    variants: dict[str, dict[str, VariantText]]
    wording: Wording

    @cached_property
    def variant_names_by_kind(self) -> dict[str, dict[str, str]]:
        """For each kind that has variants, the name of the variant of each keyword."""
        return {
            kind_name: {keyword: name for name, text in texts.items() for keyword in text.keywords}
            for kind_name, texts in self.variants.items()
        }

    @cached_property
    def kinds_by_noun(self) -> dict[str, list[str]]:
        index = defaultdict(list)
        for name, text in self.kinds.items():
            for noun in text.nouns | text.weak_nouns:
                index[noun].append(name)
        return dict(index)

    @cached_property
    def compound_first_keys(self) -> frozenset[str]:
        return frozenset(noun.split()[0] for noun in self.kinds_by_noun if " " in noun)

    @cached_property
    def weak_terms(self) -> frozenset[str]:
        return frozenset(get_stem(noun) for text in self.kinds.values() for noun in text.weak_nouns)

    @cached_property
    def general_terms(self) -> frozenset[str]:
        """Terms such as "management", which two texts on different subjects can share."""
        return self.weak_terms.union(map(get_stem, self.compound_heads))

    @cached_property
    def kinds_by_verb(self) -> dict[str, str]:
        return {
            verb: name for name, text in self.kinds.items() for verb in text.verbs | text.weak_verbs
        }

    @cached_property
    def heads_by_modifier(self) -> dict[str, frozenset[str]]:
        return {word: group.heads for group in self.grammar.compounds for word in group.modifiers}

    @cached_property
    def compound_heads(self) -> frozenset[str]:
        return frozenset(head for group in self.grammar.compounds for head in group.heads)

    @cached_property
    def verbs(self) -> frozenset[str]:
        grammar = self.grammar
        return grammar.verbs.union(self.heads_by_modifier, grammar.user_verbs, self.kinds_by_verb)

    @cached_property
    def present_forms(self) -> frozenset[str]:
        """Each of sentence_verbs with every present ending. The invalid forms match no text."""
        return frozenset(
            verb.removesuffix(replacement) + ending
            for verb in self.grammar.sentence_verbs
            for ending, replacement in self.grammar.present_endings
            if verb.endswith(replacement)
        )

    @cached_property
    def proper_nouns(self) -> frozenset[str]:
        product_names = read_data_file("product_names.toml")["names"]
        return self.grammar.proper_nouns.union(split_commas(product_names))

    @cached_property
    def ignored_keys(self) -> frozenset[str]:
        return self.grammar.vague_words.union(map(join_keys, self.grammar.function_words))

    @cached_property
    def non_head_keys(self) -> frozenset[str]:
        grammar = self.grammar
        return grammar.non_heads.union(map(join_keys, grammar.function_words | grammar.determiners))

    @cached_property
    def verbs_by_head(self) -> dict[str, str]:
        return {join_keys(noun): verb for noun, verb in self.grammar.head_verbs.items()}

    @cached_property
    def stages_by_key(self) -> dict[str, Stage]:
        return {key: stage for stage in Stage for key in self.wording.stage_names[stage]}

    @cached_property
    def general_heading_terms(self) -> frozenset[str]:
        return frozenset(map(get_stem, " ".join(self.wording.general_headings).split()))

    def extract_terms(self, text: str) -> frozenset[str]:
        """Return the stems of the words that say what text is about."""
        return self.select_terms(split_keys(text))

    def select_terms(self, keys: Iterable[str]) -> frozenset[str]:
        content_keys = set(keys) - self.ignored_keys
        return frozenset(
            [get_stem(key) for key in content_keys if len(key) > 1 and not key.isdigit()]
        )


@cache
def load_language(code: str) -> Language:
    return Language.model_validate(
        {
            "grammar": read_data_file(f"{code}/grammar.toml"),
            "kinds": {name: table for _, name, table in read_stage_files(f"{code}/kinds")},
            "variants": read_data_file(f"{code}/variants/features.toml")
            | read_data_file(f"{code}/variants/other.toml"),
            "wording": read_data_file(f"{code}/projects.toml"),
        }
    )


def detect_language(text: str) -> Language:
    """Return the language that knows the most words of text, or English on a tie."""
    word_counts = Counter(WORD_PATTERN.findall(text.lower()))

    def count_known_words(language: Language) -> int:
        function_words, nouns = language.grammar.function_words, language.kinds_by_noun
        return sum(
            count * (2 * (word in function_words) + (get_key(word) in nouns))
            for word, count in word_counts.items()
        )

    return max(map(load_language, LANGUAGE_CODES), key=count_known_words)


def apply_rewrites(text: str, rewrites: Rewrites) -> str:
    for pattern, replacement in rewrites:
        # sub prepares a replacement with group references even when nothing matches.
        if pattern.search(text):
            text = pattern.sub(replacement, text)
    return text
