import pytest

from planloom.analysis.text.characters import clean_text, repair_ligatures


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("oﬃce  workﬂow", "office workflow"),
        ("\uf0b7\u200b Cycle path", "• Cycle path"),
        ("planificaci´on", "planificación"),
        ("Cycle\x00 path\ud800", "Cycle path"),
        ("Tra\u6600\u6600\u6900c \u6600\u6c00ow", "Traffic flow"),
        ("Review \ue0812031\ue08805\ue082", "Review (2031-05)"),
    ],
    ids=["ligatures", "private-use bullet", "TeX accent", "unstorable", "swapped bytes", "Inter"],
)
def test_extracted_text_is_cleaned(text, expected):
    assert clean_text(text) == expected


def test_unmapped_ti_ligature_is_restored():
    lines = ["Irriga:on and vegeta:on", "Ac:vity: digging"]

    assert repair_ligatures(lines) == ["Irrigation and vegetation", "Activity: digging"]


def test_unmapped_ff_ligature_is_restored():
    lines = ["A diCerent eCort", "Less traCic on eCommerce"]

    assert repair_ligatures(lines) == ["A different effort", "Less traffic on eCommerce"]


def test_hyphenated_words_are_not_ligatures():
    lines = ["A hands-on add-on", "A plug-in"]

    assert repair_ligatures(lines) == lines
