import pytest

from planloom.analysis.text.content import simplify_content


def test_paths_colors_and_tags_are_removed():
    data = b"q 0 0 1 rg 5 5 m 9 9 l S Q /P <</MCID 0>> BDC BT /F1 9 Tf (Hi) Tj ET EMC "

    assert simplify_content(data).split() == b"q Q BT /F1 9 Tf (Hi) Tj ET".split()


@pytest.mark.parametrize(
    "data",
    [
        b"BT (a (new) fence 5 m long) Tj ET ",
        b"BT (an escaped \\) fence 5 m long) Tj ET ",
        b"BT (a (b (c)) fence 5 m long) Tj ET ",
        b"BI /W 9 /H 1 /BPC 8 /CS /G ID a 5 m b EI ",
        b"BT /Pattern1 scn /F1 9 Tf ET ",
    ],
    ids=["string", "escape", "nested", "inline_image", "named_color"],
)
def test_data_that_only_resembles_a_drawing_operation_is_kept(data):
    assert simplify_content(data) == data


def test_plain_string_becomes_hexadecimal_with_the_same_bytes():
    expected = b"BT <%b> Tj ET " % b"a fence 5 m long".hex().encode()

    assert simplify_content(b"BT (a fence 5 m long) Tj ET ") == expected
