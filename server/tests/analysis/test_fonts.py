from importlib.resources import files

import pytest
from pypdf.generic import DecodedStreamObject

from planloom.analysis.text.fonts import read_font


@pytest.mark.parametrize(
    ("file_name", "expected_style"),
    [("Vera.ttf", (False, False)), ("VeraBd.ttf", (True, False)), ("VeraIt.ttf", (False, True))],
)
def test_numbered_font_has_the_style_of_its_embedded_file(file_name, expected_style):
    font_file = DecodedStreamObject()
    font_file.set_data(files("reportlab").joinpath("fonts", file_name).read_bytes())

    font = read_font({"/BaseFont": "/CIDFont+F1", "/FontDescriptor": {"/FontFile2": font_file}})

    assert (font.is_bold, font.is_italic) == expected_style
