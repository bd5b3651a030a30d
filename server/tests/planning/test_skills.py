import pytest

from planloom.planning.schemas import TeamMember
from planloom.planning.skills import SkillMatcher
from planloom.planning.skills.vocabulary import load_vocabulary


def match_skills(skills, title="Finish it", hints=(), steps=(), job_title=""):
    member = TeamMember(id="a", display_name="Ana", skills=skills, job_title=job_title)
    return SkillMatcher([member]).match_task(title, steps, hints).get(0)


@pytest.mark.parametrize(
    ("skills", "hint", "expected_label"),
    [
        ("React, figma", "frontend", "React"),
        ("React, figma", "design", "figma"),
        ("back-end / SQL", "backend", "back-end"),
        ("back-end / SQL", "database", "SQL"),
        ("Back End", "backend", "Back End"),
        ("UX", "design", "UX"),
        ("C++ & embedded", "firmware", "embedded"),
        ("C#; .NET", "backend", "C#"),
        ("nodejs", "API", "nodejs"),
        ("CI/CD", "devops", "CI"),
        ("react figma sql", "design", "figma"),
        ("I have five years of experience with Django", "backend", "Django"),
        ("diseño gráfico", "design", "diseño gráfico"),
        ("DISENO", "UX", "DISENO"),
        ("disen\u0303o", "design", "diseño"),
        ("bases de datos y redacción", "SQL", "bases de datos"),
        ("gestion de projet et comptabilité", "budget", "comptabilité"),
        ("Budgets\nEvents", "event planning", "Events"),
    ],
)
def test_typed_skill_matches_a_hint_of_its_field(skills, hint, expected_label):
    match = match_skills(skills, hints=[hint])
    assert (match.skill.label, match.is_related) == (expected_label, False)


def test_job_title_counts_as_a_skill():
    assert match_skills("", hints=["QA"], job_title="Tester").skill.is_job_title


def test_title_matches_without_hints():
    assert match_skills("catering", title="Book the venue").field == "event"


def test_term_outside_the_vocabulary_matches_the_title():
    assert match_skills("kayaks", title="Inspect each kayak").skill.label == "kayaks"


def test_term_named_in_a_step_matches():
    assert match_skills("Stripe", steps=["Connect Stripe"]).skill.label == "Stripe"


def test_related_field_scores_below_the_field_itself():
    related = match_skills("SQL", hints=["backend"])
    assert related.is_related
    assert related.score < match_skills("Django", hints=["backend"]).score


@pytest.mark.parametrize(
    ("skills", "title", "hints"),
    [
        ("accounting", "Build the API", ["backend"]),
        ("Go", "Go through the feedback", []),
        ("C", "Finish plan C", []),
        ("Excel", "Help pupils excel", []),
        ("not backend", "Build the API", ["backend"]),
        ("database design", "Draw the logo", ["design"]),
        ("good with the team", "Meet with the team", []),
    ],
)
def test_unrelated_skill_does_not_match(skills, title, hints):
    assert match_skills(skills, title=title, hints=hints) is None


def test_object_of_a_weak_verb_outweighs_the_verb():
    title = "Write the firmware"
    assert match_skills("C++", title).score > match_skills("writing", title).score


def test_related_fields_exist():
    related_fields = load_vocabulary().related_fields
    assert {name for names in related_fields.values() for name in names} <= related_fields.keys()
