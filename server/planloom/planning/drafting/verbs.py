"""Recognizes the verbs of a clause from word lists and endings, and finds their infinitives."""

from itertools import pairwise

from planloom.planning.drafting.heads import find_noun_group
from planloom.planning.drafting.language import Language, apply_rewrites
from planloom.planning.drafting.words import get_key

MAX_COMPOUND_LENGTH = 2


def find_infinitive(word: str, endings: list[tuple[str, str]], language: Language) -> str:
    """Return the verb of which word is a form with one of endings, or ""."""
    for ending, replacement in endings:
        if word.endswith(ending):
            base = word.removesuffix(ending)
            undoubled = base[:-1] if base[-2:-1] == base[-1:] else base
            for candidate in (base + replacement, undoubled + replacement):
                if candidate.rpartition("-")[2] in language.verbs:
                    return candidate
    return ""


def find_participle_verb(word: str, language: Language) -> str:
    grammar = language.grammar
    return grammar.irregular_forms.get(word) or find_infinitive(
        word, grammar.participle_endings, language
    )


def parse_opened_clause(clause: str, language: Language) -> tuple[str, str] | None:
    """Parse "the system shall X", in which X starts with a verb whether or not a list has it."""
    match = language.grammar.verb_opener.match(clause)
    if match is None:
        return None
    action = apply_rewrites(clause[match.end() :], language.grammar.rewrites)
    verb, _, rest = action.partition(" ")
    return (verb, rest) if rest else None


def parse_imperative(clause: str, language: Language) -> tuple[str, str] | None:
    """Parse "build the app" and "building the app", but not "test plan" or "booking system"."""
    grammar = language.grammar
    first_word, _, rest = clause.partition(" ")
    word = first_word.rstrip(",")
    if not rest or word in grammar.function_words or word in grammar.noun_gerunds:
        return None
    if word in language.verbs:
        heads = language.heads_by_modifier.get(word, frozenset())
        if heads and word != first_word and rest.split()[0].rstrip(",") not in language.verbs:
            return None  # A list of nouns: "budget, staffing and risks".
        return None if is_noun_before(rest, heads, language) else (first_word, rest)
    if verb := find_infinitive(word, grammar.gerund_endings, language):
        return parse_gerund(verb + first_word.removeprefix(word), rest, language)
    return (word, rest) if grammar.unlisted_verb.match(clause) else None


def parse_gerund(verb: str, rest: str, language: Language) -> tuple[str, str] | None:
    """Convert the gerunds that are coordinated with verb, as in "testing and fixing the app"."""
    grammar = language.grammar
    words = rest.split()
    for index, word in enumerate(words):
        previous_word = words[index - 1] if index else verb
        is_coordinated = grammar.list_separator.fullmatch(f" {previous_word} ")
        if is_coordinated or (index == 0 and verb.endswith(",")):
            stem = word.rstrip(",")
            infinitive = find_infinitive(stem, grammar.gerund_endings, language)
            if infinitive and index < len(words) - 1:
                words[index] = infinitive + word.removeprefix(stem)
    converted = " ".join(words)
    if len(words) == 1 or is_noun_before(converted, language.compound_heads, language):
        return None
    # In "selecting a room opens the form", the gerund starts the subject.
    has_verb = not language.present_forms.isdisjoint(
        find_noun_group(converted, language).text.split()
    )
    return None if has_verb and not grammar.vague_object.match(rest) else (verb, converted)


def is_noun_before(rest: str, heads: frozenset[str], language: Language) -> bool:
    """Return whether the word before rest, which can be a verb or modify heads, is a noun."""
    grammar = language.grammar
    if grammar.noun_continuation.match(rest):
        return True
    next_word, _, remainder = rest.partition(" ")
    opens_object = next_word in grammar.determiners or next_word in grammar.adjectives
    if not heads or opens_object or next_word[0].isdigit():
        return False
    if grammar.list_separator.fullmatch(f" {next_word} "):
        second_word, _, second_rest = remainder.partition(" ")
        return second_word not in language.verbs or not second_rest
    head_keys = find_noun_group(f"_ {rest}", language).keys
    if not head_keys or grammar.statement.match(rest) or ends_with_participle(rest, language):
        return True
    is_compound = len(head_keys) <= MAX_COMPOUND_LENGTH and head_keys[-1] in heads
    return is_compound or get_key(next_word) in heads


def ends_with_participle(text: str, language: Language) -> bool:
    """Return whether text ends as "test server installed" does."""
    return bool(find_participle_verb(text.rpartition(" ")[2], language))


def parse_passive(clause: str, language: Language) -> tuple[str, str] | None:
    """Parse "the server is installed in the rack" and "server installed"."""
    for pattern in language.grammar.passive:
        match = pattern.match(clause)
        if match and (verb := find_participle_verb(match["participle"], language)):
            return verb, match["subject"] + match["rest"]
    return None


def has_finite_verb(clause: str, language: Language) -> bool:
    """Return whether clause has a verb in the present tense, as "the tool lists all files" does."""
    grammar = language.grammar
    main_clause = grammar.boundaries[0].split(clause, maxsplit=1)[0]
    return any(
        find_infinitive(word, grammar.present_endings, language)
        for word in grammar.finite_verb.findall(main_clause)
    )


def has_subject_and_verb(noun_group_text: str, language: Language) -> bool:
    """Return whether apparent nouns are a sentence: "guests upload a file", "the cache expires"."""
    grammar = language.grammar
    words = noun_group_text.split()
    for (subject, word), next_word in zip(pairwise(words), [*words[2:], ""], strict=False):
        if word in language.present_forms and subject not in grammar.function_words:
            return True
        if word in language.verbs or word in grammar.sentence_verbs:
            is_verb = word in grammar.sentence_verbs or next_word in grammar.determiners
            if is_verb and is_plural(subject):
                return True
    return False


def hides_verb(text: str, noun_group_text: str, language: Language) -> bool:
    """Return whether the nouns that start text can include a verb: "the desk files a claim"."""
    words = text.split()[:-1][: len(noun_group_text.split())]
    return any(
        word in language.verbs
        if is_plural(subject)
        else find_infinitive(word, language.grammar.present_endings, language)
        for subject, word in pairwise(words)
    )


def is_plural(word: str) -> bool:
    return word.endswith("s") and not word.endswith("ss")
