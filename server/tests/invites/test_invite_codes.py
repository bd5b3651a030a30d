import pytest

from planloom.invites.codes import generate_code, parse_code


@pytest.mark.parametrize(
    "text",
    [
        "K7M01-QX9TB",
        "k7m01qx9tb",
        " k7m 01 qx9 tb\n",
        "K7MOl–QX9TB",
        "Ｋ７Ｍ０１－ＱＸ９ＴＢ",
        "https://planloom.example.com/join/K7M01-QX9TB?utm_source=chat",
        "planloom://join/k7m01-qx9tb",
        "Join “Bike Share” on Planloom: https://example.com/app/join/K7M01-QX9TB. See you!",
    ],
)
def test_code_is_read_as_users_type_or_paste_it(text):
    assert parse_code(text) == "K7M01-QX9TB"


@pytest.mark.parametrize("text", ["", "K7M01", "K7M01-QX9TBB", "K7M01-QX9TÜ", "https://a.b/join/"])
def test_malformed_code_is_rejected(text):
    assert parse_code(text) is None


def test_generated_code_is_canonical():
    code = generate_code()

    assert parse_code(code) == code
