"""Scores each member against a task's skill hints, title and steps."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from planloom.planning.schemas import TeamMember
from planloom.planning.skills.profiles import Skill, parse_skills
from planloom.planning.skills.terms import create_term_key, split_words
from planloom.planning.skills.vocabulary import load_vocabulary

_FIRST_HINT_WEIGHT = 1.0
_LATER_HINT_WEIGHT = 0.6
_TITLE_WEIGHT = 1.0
_HINTED_TITLE_WEIGHT = 0.6
_VERB_WEIGHT = 1.2
_WEAK_VERB_WEIGHT = 0.6
_STEP_WEIGHT = 0.25
_NAMED_TERM_BONUS = 0.15
_RELATED_FIELD_FACTOR = 0.5
_JOB_TITLE_FACTOR = 0.95
_MIN_SCORE = 0.4

_Weights = tuple[tuple[str, float], ...]


@dataclass(frozen=True, slots=True)
class SkillMatch:
    score: float
    skill: Skill
    field: str | None
    """The task's field that the skill fits, or None when the task names the skill itself."""
    is_related: bool = False
    """True when the skill belongs to a field that is only related to field."""


TaskMatches = dict[int, SkillMatch]
"""The best match of each member who has one, by index in the team."""

_MANAGEMENT_HINT = "project management"
# The owner ranks below a member who lists management, and above one with a related skill.
OWNER_MATCH = SkillMatch(0.9, Skill(_MANAGEMENT_HINT, "", is_job_title=False), "management")


def is_management(skill_hints: Sequence[str]) -> bool:
    return bool(skill_hints) and skill_hints[0].casefold() == _MANAGEMENT_HINT


class SkillMatcher:
    def __init__(self, team: Sequence[TeamMember]) -> None:
        self._vocabulary = load_vocabulary()
        self._skills_by_term: dict[str, list[tuple[int, Skill]]] = {}
        self._skills_by_field: dict[str, dict[int, Skill]] = {}
        self._matches_by_needs: dict[tuple[_Weights, _Weights], TaskMatches] = {}
        self._terms_by_text: dict[str, list[str]] = {}
        self._owner_indexes = [index for index, member in enumerate(team) if member.is_owner]
        self.members_without_skills = set(range(len(team)))
        for index, member in enumerate(team):
            for skill in parse_skills(member):
                self.members_without_skills.discard(index)
                self._skills_by_term.setdefault(skill.term, []).append((index, skill))
                for field in self._vocabulary.fields_by_term.get(skill.term, ()):
                    skills = self._skills_by_field.setdefault(field, {})
                    # Of "C++ & embedded", the second explains embedded work better.
                    if index not in skills or (
                        skill.term == create_term_key(field) and not skill.is_job_title
                    ):
                        skills[index] = skill
        self._unknown_terms = self._skills_by_term.keys() - self._vocabulary.fields_by_term.keys()

    def match_task(
        self, title: str, step_texts: Sequence[str], skill_hints: Sequence[str]
    ) -> TaskMatches:
        term_weights: dict[str, float] = {}
        field_weights: dict[str, float] = {}
        for term, weight in self._find_task_terms(title, step_texts, skill_hints):
            if term in self._skills_by_term and weight > term_weights.get(term, 0):
                term_weights[term] = weight
            for field in self._vocabulary.fields_by_term.get(term, ()):
                if weight > field_weights.get(field, 0):
                    field_weights[field] = weight
        needs = (tuple(term_weights.items()), tuple(field_weights.items()))
        if needs not in self._matches_by_needs:
            self._matches_by_needs[needs] = self._select_matches(term_weights, field_weights)
        matches = self._matches_by_needs[needs]
        for index in self._owner_indexes if is_management(skill_hints) else []:
            if index not in matches or matches[index].score < OWNER_MATCH.score:
                matches = matches | {index: OWNER_MATCH}
        return matches

    def _find_task_terms(
        self, title: str, step_texts: Sequence[str], skill_hints: Sequence[str]
    ) -> Iterator[tuple[str, float]]:
        for position, hint in enumerate(skill_hints):
            for term in self._find_terms(hint):
                yield term, _LATER_HINT_WEIGHT if position else _FIRST_HINT_WEIGHT
        title_weight = _HINTED_TITLE_WEIGHT if skill_hints else _TITLE_WEIGHT
        for text, weight in ((title, title_weight), *((step, _STEP_WEIGHT) for step in step_texts)):
            for term in self._find_terms(text):
                if term in self._unknown_terms:
                    # A subject outside the vocabulary, such as "kayaks" or "origami", is rare
                    # enough that naming it outweighs a field.
                    yield term, weight * _TITLE_WEIGHT / title_weight
                elif term not in self._vocabulary.ambiguous_terms:
                    yield term, weight
        if not skill_hints:
            yield from self._find_title_verb(title)

    def _find_title_verb(self, title: str) -> Iterator[tuple[str, float]]:
        """The verb of "Design the logo" or "Test the pump" names the field."""
        for term, start, _ in self._vocabulary.index.find_terms(split_words(title)):
            if start == 0 and len(term) > 2:
                is_weak = term in self._vocabulary.weak_verbs
                yield term, _WEAK_VERB_WEIGHT if is_weak else _VERB_WEIGHT

    def _find_terms(self, text: str) -> list[str]:
        """Tasks of one kind repeat their hints and steps, so each text is read once."""
        if text not in self._terms_by_text:
            words = split_words(text)
            terms = [term for term, _, _ in self._vocabulary.index.find_terms(words)]
            self._terms_by_text[text] = terms + sorted(self._unknown_terms.intersection(words))
        return self._terms_by_text[text]

    def _select_matches(
        self, term_weights: dict[str, float], field_weights: dict[str, float]
    ) -> TaskMatches:
        matches: TaskMatches = {}
        for member, skill, score, field in self._score_skills(term_weights, field_weights):
            if score < _MIN_SCORE:
                continue
            if skill.is_job_title:
                score *= _JOB_TITLE_FACTOR
            if member not in matches or score > matches[member].score:
                skill_fields = self._vocabulary.fields_by_term.get(skill.term, ())
                is_related = field is not None and field not in skill_fields
                matches[member] = SkillMatch(score, skill, field, is_related)
        return matches

    def _score_skills(
        self, term_weights: dict[str, float], field_weights: dict[str, float]
    ) -> Iterator[tuple[int, Skill, float, str | None]]:
        for term, weight in term_weights.items():
            fields = self._vocabulary.fields_by_term.get(term, ())
            score = max([weight, *(field_weights[field] for field in fields)]) + _NAMED_TERM_BONUS
            for member, skill in self._skills_by_term[term]:
                yield member, skill, score, None
        for field, weight in field_weights.items():
            if weight < _MIN_SCORE:
                continue
            for member, skill in self._skills_by_field.get(field, {}).items():
                yield member, skill, weight, field
            for related_field in self._vocabulary.related_fields[field]:
                for member, skill in self._skills_by_field.get(related_field, {}).items():
                    yield member, skill, weight * _RELATED_FIELD_FACTOR, field
