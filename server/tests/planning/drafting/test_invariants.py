"""Properties that hold for every summary."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

WORDS = """
the a of and with will be is shall users can build testing report app API database venue installed
migration phase 1 2: - ( ) , . : “ ” { } de la et para informe rapport 🚀 設計 Plan
GUIDE to""".split()  # noqa: SIM905

phrases = st.lists(st.sampled_from(WORDS), min_size=1, max_size=9).map(" ".join)
texts = phrases | st.text(st.characters(exclude_categories=("C", "Z")), min_size=1, max_size=30)


def assert_valid_plan(drafts, deliverables, phases):
    assert drafts
    assert len({draft.title.casefold() for draft in drafts}) == len(drafts)
    assert {text for draft in drafts for text in draft.deliverables} == set(deliverables)
    if phases:
        assert {draft.phase for draft in drafts} <= set(phases)
    ancestors = {}
    for draft in drafts:
        assert 1 <= draft.estimate_days <= 10
        assert 3 <= len(draft.tech_steps) <= 7
        assert draft.description
        indirect_ids = set().union(*(ancestors[task_id] for task_id in draft.depends_on))
        assert indirect_ids.isdisjoint(draft.depends_on)
        ancestors[draft.id] = indirect_ids.union(draft.depends_on)


@settings(
    max_examples=150,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    scope=texts,
    deliverables=st.lists(texts, max_size=6),
    phases=st.lists(texts, max_size=4),
    risks=st.lists(texts, max_size=3),
    work_items=st.lists(st.tuples(texts, texts), max_size=6),
)
def test_any_summary_gives_a_valid_plan(draft_plan, scope, deliverables, phases, risks, work_items):
    drafts = draft_plan(
        scope=scope,
        goals=risks,
        deliverables=deliverables,
        phases=phases,
        risks=risks,
        work_items=[(parent, text) for parent, text in work_items]
        + [(parent, text) for parent in deliverables[:1] for _, text in work_items],
    )

    assert_valid_plan(drafts, deliverables, phases)
    assert {risk for draft in drafts for risk in draft.risks} == set(risks)


@pytest.mark.parametrize(
    "deliverables",
    [
        pytest.param([f"{index} {'word ' * 100}"[:499] + "x" for index in range(100)], id="long"),
        pytest.param([f"{index}{'x' * 500}"[:500] for index in range(100)], id="unbroken"),
        pytest.param(["🚀🚀", "🎉"], id="emoji"),
        pytest.param(["移动应用程序" * 80, "ユーザーガイド"], id="cjk"),
        pytest.param(["...", "?!", "-", "()", ":", "{text}"], id="punctuation"),
        pytest.param(["User guide"] * 100, id="duplicates"),
    ],
)
def test_odd_items_give_a_valid_plan(draft_plan, deliverables):
    phases = [text[:120].strip() for text in deliverables]

    drafts = draft_plan(
        scope=" ".join(deliverables)[:4000],
        goals=deliverables,
        deliverables=deliverables,
        risks=deliverables,
        phases=phases,
    )

    assert_valid_plan(drafts, deliverables, phases)


def test_drafting_is_deterministic(draft_plan):
    fields = {"deliverables": ["Booking API", "User guide"], "risks": ["The API is slow"]}

    assert draft_plan(**fields) == draft_plan(**fields)


def test_quoted_feature_name_fits_the_title_limit(draft_plan):
    text = "Guessing what " + "x" * 200

    assert_valid_plan(draft_plan(deliverables=[text]), [text], [])
