"""The kind, steps, estimate and skills of a software product's features."""

import pytest


def draft_deliverable(draft_plan, text, title="Climbing gym app"):
    (draft,) = [draft for draft in draft_plan(title, deliverables=[text]) if draft.deliverables]
    return draft


def join_steps(draft):
    return " ".join(step.text for step in draft.tech_steps)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Class booking", "Implement the class booking flow"),
        ("Pass purchase", "Implement the pass purchase flow"),
        ("Laptop purchase", "Buy the laptop"),
        ("Reports", "Build reporting"),
        ("Working out when to restock", "Build the feature “Work out when to restock”"),
    ],
)
def test_feature_is_titled_as_something_to_build(draft_plan, text, expected):
    assert draft_deliverable(draft_plan, text).title == expected


def test_subject_of_a_screen_does_not_decide_its_kind(draft_plan):
    assert draft_deliverable(draft_plan, "Donation history page").skill_hints[0] == "frontend"


def test_steps_of_an_unrecognized_feature_name_it(draft_plan):
    assert "the belay partner finder" in join_steps(
        draft_deliverable(draft_plan, "Belay partner finder")
    )


@pytest.mark.parametrize(
    ("title", "text", "expected"),
    [
        ("Climbing gym app", "Loyalty points", "earning, spending and expiry"),
        ("Tienda web de café", "Reserva de talleres", "disponibilidad"),
        ("Site web de la mairie", "Historique des demandes", "durée de conservation"),
    ],
)
def test_feature_gets_the_steps_of_its_variant(draft_plan, title, text, expected):
    assert expected in join_steps(draft_deliverable(draft_plan, text, title))


def test_variant_sets_the_estimate(draft_plan):
    theme, chat = (draft_deliverable(draft_plan, text) for text in ("Dark mode", "Member chat"))

    assert theme.estimate_days < chat.estimate_days


def test_variant_sets_the_skills(draft_plan):
    assert draft_deliverable(draft_plan, "Dark mode").skill_hints[0] == "frontend"


def test_word_after_the_head_noun_selects_no_variant(draft_plan):
    draft = draft_deliverable(draft_plan, "Route API with logging")

    assert "measurements" not in join_steps(draft)
