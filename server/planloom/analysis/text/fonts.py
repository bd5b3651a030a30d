"""The style and the glyph widths of a PDF font."""

import re
import struct
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pypdf.generic import StreamObject

DEFAULT_GLYPH_WIDTH_EM = 0.47
MAX_GLYPH_CODE = 0xFFFF

_BOLD_NAME_PATTERN = re.compile(r"bold|black|heavy|demi|-medi\b|-mediital|cmbx|sfbx|sfsx|tb$", re.I)
_ITALIC_NAME_PATTERN = re.compile(r"ital|oblique|cmti|sfti|-it$", re.I)
_MIN_BOLD_WEIGHT = 600
# Microsoft Print to PDF numbers its fonts, and leaves their style in the embedded TrueType file.
_ANONYMOUS_NAME_PATTERN = re.compile(r"F\d+")
_HEAD_TABLE_ENTRY_PATTERN = re.compile(rb".{12}(?:.{16})*?head.{4}(.{4})", re.DOTALL)
_MAC_STYLE_OFFSET = 44
_MAC_STYLE_BOLD = 1
_MAC_STYLE_ITALIC = 2


@dataclass(frozen=True, slots=True)
class Font:
    name: str
    is_bold: bool
    is_italic: bool
    is_composite: bool
    # A standard font such as Helvetica can omit its widths, which are then estimates.
    has_widths: bool
    widths_em: defaultdict[int, float]

    def decode_glyphs(self, data: bytes) -> Sequence[int]:
        """Return the glyph codes in the operand of a text-showing operator."""
        return struct.unpack_from(f">{len(data) // 2}H", data) if self.is_composite else data

    def measure_glyphs(self, glyphs: Sequence[int]) -> float:
        """Return the total width of glyphs in em."""
        if not self.has_widths:
            return len(glyphs) * DEFAULT_GLYPH_WIDTH_EM
        return sum(map(self.widths_em.__getitem__, glyphs))


def read_font(resource: Any) -> Font:
    """Build a Font from a font dictionary. resource is None when the page names no valid font."""
    resource = resource or {}
    is_composite = resource.get("/Subtype") == "/Type0"
    if is_composite and "/DescendantFonts" in resource:
        resource = resource["/DescendantFonts"][0].get_object()
    descriptor = _get_entry(resource, "/FontDescriptor", {})
    name = str(_get_entry(resource, "/BaseFont", "") or _get_entry(descriptor, "/FontName", ""))
    name = name.rpartition("+")[2].lstrip("/")
    mac_style = _read_mac_style(descriptor) if _ANONYMOUS_NAME_PATTERN.fullmatch(name) else 0
    return Font(
        name=name,
        is_bold=bool(_BOLD_NAME_PATTERN.search(name) or mac_style & _MAC_STYLE_BOLD)
        or _get_entry(descriptor, "/FontWeight", 0) >= _MIN_BOLD_WEIGHT,
        is_italic=bool(_ITALIC_NAME_PATTERN.search(name) or mac_style & _MAC_STYLE_ITALIC),
        is_composite=is_composite,
        has_widths=is_composite or "/Widths" in resource,
        widths_em=_read_composite_widths(resource) if is_composite else _read_widths(resource),
    )


def _get_entry(dictionary: Any, key: str, default: Any) -> Any:
    # Subscription resolves an indirect reference, and dict.get does not.
    value = dictionary[key] if key in dictionary else None
    return value if isinstance(value, int | float | str | list | dict) else default


def _read_mac_style(descriptor: Any) -> int:
    """Return the macStyle bits of the embedded TrueType file's head table, or 0 without one."""
    font_file = _get_entry(descriptor, "/FontFile2", None)
    data = font_file.get_data() if isinstance(font_file, StreamObject) else b""
    entry = _HEAD_TABLE_ENTRY_PATTERN.match(data)
    if entry is None:
        return 0
    offset = int.from_bytes(entry[1]) + _MAC_STYLE_OFFSET
    return int.from_bytes(data[offset : offset + 2])


def _read_widths(resource: Any) -> defaultdict[int, float]:
    scale = abs(float(_get_entry(resource, "/FontMatrix", [0.001])[0]))
    first_code = int(_get_entry(resource, "/FirstChar", 0))
    widths = [float(width) * scale for width in _get_entry(resource, "/Widths", [])]
    return defaultdict(lambda: DEFAULT_GLYPH_WIDTH_EM, enumerate(widths, first_code))


def _read_composite_widths(resource: Any) -> defaultdict[int, float]:
    """Read the /W array, whose entries are `first [width ...]` or `first last width`."""
    default_width = float(_get_entry(resource, "/DW", 1000)) / 1000
    widths_em: defaultdict[int, float] = defaultdict(lambda: default_width)
    entries = (entry.get_object() for entry in _get_entry(resource, "/W", []))
    for first_code, second in zip(entries, entries, strict=False):
        if isinstance(second, list):
            widths = [float(width) / 1000 for width in second]
            widths_em.update(enumerate(widths, int(first_code)))
        else:
            codes = range(max(int(first_code), 0), min(int(second), MAX_GLYPH_CODE) + 1)
            widths_em.update(dict.fromkeys(codes, float(next(entries, 0)) / 1000))
    return widths_em
