"""Repairs the characters that PDF text extraction returns."""

import re
import unicodedata
from collections import Counter

BULLET = "•"

_LIGATURES = "ﬀﬁﬂﬃﬄﬅﬆ"
_TRANSLATION: dict[int, int | str | None] = {
    **{ord(ligature): unicodedata.normalize("NFKC", ligature) for ligature in _LIGATURES},
    **dict.fromkeys(map(ord, "\x00\u200b\u200c\u200d\u200e\u200f\u2060\ufeff\ufe0f\u202c\u202d")),
    **dict.fromkeys(map(ord, "\u00ad\u2010\u2011"), "-"),
    # Office writes the ligatures and the dash of Calibri with these code points.
    ord("Ɵ"): "ti",
    ord("Ʃ"): "tt",
    ord("\u0374"): "–",
    # The Inter typeface has these code points for the punctuation beside capitals and digits.
    **str.maketrans("\ue081\ue082\ue088\ue089\ue099\ue09a\ue09b\ue09d", "()-–≤≥=+"),
}
# Symbol fonts map their bullets to the private use area, and ReportLab maps them to DEL.
_BULLET_PATTERN = re.compile("[\ue000-\uf8ff\x7f\x95●○◦▪▫■□◆◇❖➢➤►▶▸‣⁃∙⦁✓✔☐☑❑➔➜✦★]")
_COMMON_BULLETS = "•●\uf0b7\x7f"
# Ghostscript 10.00 swaps the bytes of each letter of a ligature that starts with "f" or "t".
_SWAPPED_LIGATURE_PATTERN = re.compile("[\u6600\u7400][\u6600\u6900\u6c00\u7400]{1,2}")
_CONTROL_PATTERN = re.compile("[\x01-\x08\x0e-\x1f\x80-\x9f\ud800-\udfff\ufffd]")
# TeX draws an accent as a separate glyph before its letter.
_COMBINING_ACCENTS = {"´": "\u0301", "¨": "\u0308", "˜": "\u0303", "ˆ": "\u0302", "`": "\u0300"}
_SUBSTITUTE = "[!-&(-,0-9:-@A-Z↵]"
_BROKEN_TI_PATTERN = re.compile(rf"({_SUBSTITUTE})(?<=[a-z][aciu].)(?:ons?|onal|ves?)\b")
_BROKEN_FF_PATTERN = re.compile(
    rf"{_SUBSTITUTE}(?:(?<=\b[Dd]i.)(?=eren|icult)|(?<=\b[ae].)(?=ect|or[dt]|icien)"
    r"|(?<=\bo.)(?=er(?:s|ed|ing)?\b|ic[ei])|(?<=\b[Tt]ra.)(?=ic))"
)
_MIN_BROKEN_LIGATURE_COUNT = 2
_SPACING_ACCENT_PATTERN = re.compile(r"(?<=\w) ?([´¨˜ˆ`]) ?([aeiouın])")


def clean_text(text: str) -> str:
    """Return text on one line, with expanded ligatures, composed accents and one bullet glyph."""
    text = " ".join(text.split())
    if _is_plain(text):
        return text
    if text[0] in _COMMON_BULLETS and _is_plain(text[1:]):
        return BULLET + text[1:]
    text = _BULLET_PATTERN.sub(BULLET, text.translate(_TRANSLATION))
    text = _CONTROL_PATTERN.sub("", text)
    text = _SWAPPED_LIGATURE_PATTERN.sub(_swap_bytes, text)
    if any(accent in text for accent in _COMBINING_ACCENTS):
        text = _SPACING_ACCENT_PATTERN.sub(_compose_accent, text)
    return " ".join(unicodedata.normalize("NFC", text).split())


def _is_plain(text: str) -> bool:
    return text.isascii() and text.isprintable() and "`" not in text


def repair_ligatures(lines: list[str]) -> list[str]:
    """Restore "ti" and "ff" in a page whose font maps those ligatures to arbitrary characters.

    "ti" is recognized in words that end in "tion" or "tive", and "ff" only in common words.
    """
    text = _BROKEN_FF_PATTERN.sub("ff", "\n".join(lines))
    for character, count in Counter(_BROKEN_TI_PATTERN.findall(text)).items():
        if count >= _MIN_BROKEN_LIGATURE_COUNT:
            text = re.sub(rf"(?<=[^\W\d_]){re.escape(character)}(?=[a-zé])", "ti", text)
    return text.split("\n") if lines else []


def _swap_bytes(match: re.Match[str]) -> str:
    return match[0].encode("utf-16-be").decode("utf-16-le")


def _compose_accent(match: re.Match[str]) -> str:
    is_code_delimiter = match[1] == "`" and match[0].startswith(" ")
    if is_code_delimiter:
        return match[0]
    return match[2].replace("ı", "i") + _COMBINING_ACCENTS[match[1]]
