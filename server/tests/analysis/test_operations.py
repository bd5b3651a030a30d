import pytest
from pypdf.errors import LimitReachedError

from planloom.analysis.text.operations import MAX_TEXT_OPERATION_BYTES, read_text_operations


def test_paths_colors_and_tags_are_skipped():
    data = b"0 0 1 rg 5 5 m 9 9 l S /P <</MCID 0>> BDC BT /F1 9 Tf (Hi) Tj ET EMC"

    assert read_text_operations(data) == [
        ([], b"BT"),
        (["/F1", 9], b"Tf"),
        ([b"Hi"], b"Tj"),
        ([], b"ET"),
    ]


def test_graphics_state_group_without_text_is_skipped():
    data = b"q 1 0 0 1 5 5 cm 0 0 9 9 re f Q q /Logo Do Q"

    assert read_text_operations(data) == [([], b"q"), (["/Logo"], b"Do"), ([], b"Q")]


def test_line_break_at_the_end_of_a_text_object_is_skipped():
    operations = read_text_operations(b"BT (a) Tj T* (b) Tj T* -9.5 0 Td ET")

    assert [operator for _, operator in operations] == [b"BT", b"Tj", b"T*", b"Tj", b"ET"]


@pytest.mark.parametrize(
    ("token", "expected"),
    [
        (b"(a fence 5 m long)", b"a fence 5 m long"),
        (b"(a (new) fence)", b"a (new) fence"),
        (b"(a (b (c)) fence)", b"a (b (c)) fence"),
        (b"(a \\) fence\\041)", b"a ) fence!"),
        (b"<4869>", b"Hi"),
        (b"<48 6>", b"H`"),
        (b"()", b""),
    ],
    ids=["plain", "nested", "deeply_nested", "escapes", "hexadecimal", "odd_digit_count", "empty"],
)
def test_string_operand_is_decoded(token, expected):
    assert read_text_operations(token + b" Tj") == [([expected], b"Tj")]


def test_operands_need_no_separating_space():
    data = b"/F#31 9 Tf[(H)-1.5<69>.5(!)]TJ"

    assert read_text_operations(data) == [
        (["/F1", 9], b"Tf"),
        ([[b"H", -1.5, b"i", 0.5, b"!"]], b"TJ"),
    ]


@pytest.mark.parametrize(
    "prefix",
    [b"BI /W 9 /H 1 /BPC 8 /CS /G ID (a) Tj 5m EI", b"% (a) Tj\n"],
    ids=["inline_image", "comment"],
)
def test_data_that_only_resembles_an_operation_shows_no_text(prefix):
    operations = read_text_operations(prefix + b" (Hi) Tj")

    assert [operands for operands, operator in operations if operator == b"Tj"] == [[b"Hi"]]


@pytest.mark.parametrize(
    "prefix",
    [
        b"BI /W 1 /H 1 /BPC 8 /CS /G ID a EI",
        b"% Logo\n",
        b"/Span <</Hidden true /Alt (a (b (c)))>> BDC",
        b"r\xffg",
    ],
    ids=["inline_image", "comment", "boolean_property", "corrupt_operator"],
)
def test_paths_after_unusual_syntax_are_skipped(prefix):
    assert read_text_operations(prefix + b" 5 5 m 9 9 l S (Hi) Tj") == [([b"Hi"], b"Tj")]


def test_oversized_text_operations_are_refused():
    with pytest.raises(LimitReachedError):
        read_text_operations(b"(%b) Tj" % (b"a" * MAX_TEXT_OPERATION_BYTES))
