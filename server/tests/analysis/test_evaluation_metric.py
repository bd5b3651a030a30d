import pytest

from planloom.analysis.evaluation.labels import DocumentLabels, LabelledItem
from planloom.analysis.evaluation.matching import (
    PredictedItem,
    count_scope_phrases,
    measure_similarity,
    pair_items,
)
from planloom.analysis.evaluation.scores import ItemCounts, score_summary, verify_quotes
from planloom.analysis.pdf import read_pdf
from planloom.analysis.schemas import Phase, ProjectSummary, SummaryItem
from tests.pdf_builder import build_text_pages

LABELS = DocumentLabels(
    title="Clinic booking",
    scope=["book visits", "send reminders"],
    deliverables=[LabelledItem(text="Booking site", page=1), LabelledItem(text="Manual", page=1)],
    phases=[LabelledItem(text="Pilot", page=2)],
)


def test_similarity_ignores_case_accents_stop_words_and_plurals():
    assert measure_similarity("The café menus", "CAFE menu") == 1


@pytest.mark.parametrize(
    ("label", "prediction"),
    [
        ("booking site launch", "booking manual review"),
        ("booking site launch", "booking"),
        ("site", "site " + " ".join(f"word{index}" for index in range(12))),
        ("site", "site " * 61),
        ("the", "the"),
    ],
)
def test_texts_outside_the_thresholds_do_not_match(label, prediction):
    assert measure_similarity(label, prediction) == 0


def test_a_label_pairs_only_with_its_most_similar_prediction():
    label = LabelledItem(text="Booking site", page=1)
    predictions = [PredictedItem("Booking site", 2), PredictedItem("Booking site design", 1)]
    assert pair_items([label], predictions) == [(label, predictions[0])]


def test_scope_phrases_count_only_in_the_first_150_words():
    assert count_scope_phrases(LABELS.scope, f"Book visits {'x ' * 148} send reminders") == 1


def test_scores_items_pages_title_and_scope():
    summary = ProjectSummary(
        title="Clinic Booking Plan",
        scope="Patients book visits.",
        deliverables=[SummaryItem(text="Booking site", page=1)],
        risks=[SummaryItem(text="Manual", page=1)],
        phases=[Phase(name="Pilot", page=3)],
    )
    score = score_summary(LABELS, summary)
    assert score.counts == ItemCounts(3, 3, match_count=2, correct_page_count=1)
    assert (score.counts.f1, score.is_title_correct, score.scope_recall) == (2 / 3, True, 0.5)


def test_failed_analysis_scores_zero():
    score = score_summary(LABELS, None)
    assert (score.counts.f1, score.is_title_correct, score.scope_recall) == (0, False, 0)


def test_a_quote_counts_only_on_its_own_page(tmp_path):
    pdf_path = tmp_path / "brief.pdf"
    pdf_path.write_bytes(build_text_pages(["We deliver a booking site.", "The pilot follows."]))
    citations = [("booking site", 1), ("booking site", 2), (None, 1)]
    items = [SummaryItem(text="Site", quote=quote, page=page) for quote, page in citations]
    summary = ProjectSummary(title="Clinic", deliverables=items)
    assert verify_quotes(summary, read_pdf(pdf_path)) == [True, False, False]
