"""Turns a phrase into a title that starts with a verb and fits on a card."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.catalog import Kind
from planloom.planning.drafting.language import Language, apply_rewrites
from planloom.planning.drafting.phrases import Phrase
from planloom.planning.drafting.words import capitalize_first

TARGET_TITLE_LENGTH = 60
MAX_EXCESS_LENGTH = 40
MIN_CUT_LENGTH = 18
MIN_CUT_WORD_COUNT = 3


def add_article(noun_phrase: str, brief: Brief) -> str:
    grammar = brief.language.grammar
    first_word = noun_phrase.partition(" ")[0]
    if first_word in grammar.determiners or noun_phrase in brief.proper_nouns:
        return noun_phrase
    article = next(text for pattern, text in grammar.articles if pattern.match(noun_phrase))
    return article + noun_phrase


def write_instruction(phrase: Phrase, kind: Kind, brief: Brief) -> str:
    """Return phrase as an imperative sentence without its final period."""
    if not phrase.has_noun_complement:
        return capitalize_first(phrase.text)
    verb = phrase.verb or brief.language.kinds[kind.name].title_verb
    instruction = f"{verb} {add_article(phrase.complement, brief)}"
    return capitalize_first(apply_rewrites(instruction, brief.language.grammar.contractions))


def write_subject(phrase: Phrase, title: str, brief: Brief) -> str:
    """Return the words by which a step refers to the result of the task."""
    if phrase.has_noun_complement:
        return shorten_text(add_article(phrase.complement, brief), brief.language)
    return brief.language.wording.quotation.format(text=title)


def shorten_text(text: str, language: Language, target_length: int = TARGET_TITLE_LENGTH) -> str:
    """Cut text at the strongest phrase boundary that fits target_length, or at the first after."""
    if len(text) <= target_length:
        return text
    max_length = target_length + MAX_EXCESS_LENGTH
    all_cuts: list[int] = []
    for boundary in language.grammar.boundaries:
        cuts = [
            match.start()
            for match in boundary.finditer(text, MIN_CUT_LENGTH, max_length)
            if is_complete(text[: match.start()], language)
        ]
        if fitting_cuts := [cut for cut in cuts if cut <= target_length]:
            return text[: fitting_cuts[-1]].rstrip(",")
        all_cuts += cuts
    if all_cuts:
        return text[: min(all_cuts)].rstrip(",")
    if len(text) <= max_length:
        return text
    return text[:max_length].rsplit(" ", 1)[0] + "…"


def is_complete(text: str, language: Language) -> bool:
    words = text.split()
    return (
        len(words) >= MIN_CUT_WORD_COUNT
        and words[-1] not in language.grammar.function_words
        and not language.grammar.incomplete_ending.search(text)
        and text.count("“") == text.count("”")
        and text.count('"') % 2 == 0
    )
