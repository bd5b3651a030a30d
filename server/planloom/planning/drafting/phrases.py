"""Parses an item, however it is worded, into an optional verb and the words that follow it."""

from dataclasses import dataclass

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Domain
from planloom.planning.drafting.cleaning import normalize_case, split_name
from planloom.planning.drafting.language import Language, apply_rewrites
from planloom.planning.drafting.words import split_keys

MAX_PARSED_LENGTH = 240


@dataclass(frozen=True)
class Phrase:
    """Without a verb, complement is a noun phrase and the kind of work supplies the verb."""

    verb: str
    complement: str
    explanation: str = ""
    has_noun_complement: bool = True
    is_capability: bool = False

    @property
    def text(self) -> str:
        return f"{self.verb} {self.complement}".strip()


def parse_phrase(text: str, brief: Brief) -> Phrase:
    language, grammar = brief.language, brief.language.grammar
    name, explanation = split_name(text[:MAX_PARSED_LENGTH], language)
    clause = normalize_case(name or text, brief)
    clause = apply_rewrites(clause, grammar.rewrites).strip() or clause
    if Domain.SOFTWARE in brief.domains and (action := find_user_action(clause, language)):
        verb, _, complement = language.wording.capability.format(action=action).partition(" ")
        return Phrase(verb, complement, explanation, has_noun_complement=False, is_capability=True)
    if parts := parse_imperative(clause, language):
        return Phrase(*parts, explanation, has_noun_complement=False)
    if parts := parse_passive(clause, language):
        return Phrase(*parts, explanation)
    if grammar.statement.match(clause):
        statement = apply_rewrites(clause, grammar.statement_rewrites)
        verb, _, complement = language.wording.statement.format(statement=statement).partition(" ")
        return Phrase(verb, complement, explanation, has_noun_complement=False)
    return Phrase(*parse_noun_phrase(clause, language), explanation)


def find_user_action(clause: str, language: Language) -> str:
    """Return what clause says that users can do, or "" when it describes no such action."""
    grammar = language.grammar
    if match := grammar.capability.match(clause):
        return apply_rewrites(match["action"], grammar.capability_rewrites)
    parts = parse_imperative(clause, language)
    if parts is None:
        return ""
    action = " ".join(parts)
    rewritten = apply_rewrites(action, grammar.capability_rewrites)
    return rewritten if parts[0] in grammar.user_verbs or rewritten != action else ""


def find_infinitive(word: str, endings: list[tuple[str, str]], language: Language) -> str:
    """Return the verb of which word is a form with one of endings, or ""."""
    for ending, replacement in endings:
        if word.endswith(ending):
            base = word.removesuffix(ending)
            undoubled = base[:-1] if base[-2:-1] == base[-1:] else base
            for candidate in (base + replacement, undoubled + replacement):
                if candidate in language.verbs:
                    return candidate
    return ""


def find_participle_verb(word: str, language: Language) -> str:
    grammar = language.grammar
    return grammar.irregular_forms.get(word) or find_infinitive(
        word, grammar.participle_endings, language
    )


def parse_imperative(clause: str, language: Language) -> tuple[str, str] | None:
    """Parse "build the app" and "building the app", but not "test plan" or "booking system"."""
    grammar = language.grammar
    first_word, _, rest = clause.partition(" ")
    word = first_word.rstrip(",")
    gerund_verb = find_infinitive(word, grammar.gerund_endings, language)
    verb = word if word in language.verbs else gerund_verb
    if not verb or not rest:
        return None
    is_ambiguous = verb in grammar.ambiguous_verbs or verb != word
    if is_ambiguous and is_noun_modifier(rest, language, is_gerund=verb != word):
        return None
    return verb + first_word.removeprefix(word), rest


def is_noun_modifier(rest: str, language: Language, is_gerund: bool) -> bool:
    """Return whether the word before rest, which can be a verb or a noun, is a noun."""
    grammar = language.grammar
    next_word, _, remainder = rest.partition(" ")
    if next_word in grammar.determiners or next_word[0].isdigit():
        return False
    if grammar.list_separator.fullmatch(f" {next_word} "):
        return is_gerund or remainder.partition(" ")[0] not in language.verbs
    head_keys = split_head_keys(f"_ {rest}", language)
    if not head_keys or grammar.statement.match(rest):
        return True
    return head_keys[-1] in grammar.compound_heads or (is_gerund and len(rest.split()) == 1)


def parse_passive(clause: str, language: Language) -> tuple[str, str] | None:
    """Parse "the server is installed in the rack" and "server installed"."""
    for pattern in language.grammar.passive:
        match = pattern.match(clause)
        if match and (verb := find_participle_verb(match["participle"], language)):
            return verb, match["subject"] + match["rest"]
    return None


def parse_noun_phrase(clause: str, language: Language) -> tuple[str, str]:
    """Return the verb that clause implies, as in "updated form" or "data migration", or ""."""
    grammar = language.grammar
    clause = grammar.filler.sub("", clause).strip() or clause
    first_word, _, rest = clause.partition(" ")
    if rest and first_word in grammar.leading_participles:
        return find_participle_verb(first_word, language), rest
    for pattern in grammar.action_noun:
        match = pattern.match(clause)
        if match and (verb := grammar.action_nouns.get(match["action"])):
            return verb, match["subject"]
    return "", clause


def split_head_keys(text: str, language: Language) -> list[str]:
    """Return the keys of the words of text that precede its first preposition or subclause."""
    return split_keys(language.grammar.head_end.split(text, maxsplit=1)[0])


def split_list(text: str, language: Language) -> list[str]:
    """Return the entries of an enumeration such as "maps, search and payments"."""
    entries = (entry.strip(" .") for entry in language.grammar.list_separator.split(text))
    return [entry for entry in entries if entry]
