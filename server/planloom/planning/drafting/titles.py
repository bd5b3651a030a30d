"""Words a phrase as an instruction that starts with a verb."""

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.language import apply_rewrites
from planloom.planning.drafting.phrases import QUOTED_FORMS, Form, Phrase
from planloom.planning.drafting.shortening import shorten_text
from planloom.planning.drafting.words import capitalize_first

TARGET_TITLE_LENGTH = 60
TARGET_QUOTATION_LENGTH = 48


def add_article(noun_phrase: str, brief: Brief) -> str:
    grammar = brief.language.grammar
    first_word = noun_phrase.partition(" ")[0]
    if first_word in grammar.determiners or noun_phrase in brief.proper_nouns:
        return noun_phrase
    article = next(text for pattern, text in grammar.articles if pattern.match(noun_phrase))
    return article + noun_phrase


def write_quotation(text: str, brief: Brief) -> str:
    """Return text at a length that a title can quote."""
    return capitalize_first(shorten_text(text, brief.language, TARGET_QUOTATION_LENGTH))


def write_instruction(phrase: Phrase, default_verb: str, brief: Brief) -> str:
    """Return phrase in the imperative. default_verb serves a noun phrase that implies no verb."""
    language = brief.language
    match phrase.form:
        case Form.IMPERATIVE | Form.CAPABILITY:
            instruction = phrase.text
        case Form.RESULT | Form.NOUN:
            instruction = f"{phrase.verb or default_verb} {add_article(phrase.complement, brief)}"
        case Form.STATEMENT:
            statement = apply_rewrites(phrase.complement, language.grammar.statement_rewrites)
            instruction = language.wording.statement.format(statement=statement)
        case Form.SENTENCE:
            quotation = write_quotation(phrase.complement, brief)
            instruction = language.wording.requirement_step.format(text=quotation)
        case Form.PROSE:
            quotation = write_quotation(phrase.complement, brief)
            instruction = language.wording.prose_title.format(text=quotation)
    return capitalize_first(apply_rewrites(instruction, language.grammar.contractions))


def write_title(phrase: Phrase, default_verb: str, brief: Brief) -> str:
    instruction = write_instruction(phrase, default_verb, brief)
    if phrase.form in QUOTED_FORMS:
        return instruction
    return shorten_text(instruction, brief.language, TARGET_TITLE_LENGTH)
