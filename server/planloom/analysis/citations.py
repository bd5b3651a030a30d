"""Locates quotes in a document, for every engine."""

import re
import unicodedata
from bisect import bisect_right
from itertools import accumulate

from planloom.analysis.pdf import PdfDocument, PdfPage
from planloom.analysis.schemas import MAX_QUOTE_LENGTH, Citation

CONTEXT_LENGTH = 160

_MAX_CONTEXT_WORD_COUNT = CONTEXT_LENGTH // 3
_IGNORED_PATTERN = re.compile(r"[\W_]")


class CitationFinder:
    """Matches letters and digits only, so case, accents, punctuation, whitespace, ligatures and
    hyphenation can differ between a quote and the page."""

    def __init__(self, document: PdfDocument) -> None:
        self._pages = document.pages
        self._indexes: dict[int, _PageIndex] = {}

    def find_citation(self, quote: str, page_number: int | None = None) -> Citation | None:
        """Return the page's own wording of quote with its context, or None if no page has it.

        The pages are searched in order of their distance from page_number.
        """
        key = "".join(map(_normalize_word, quote.split()))
        if not key:
            return None
        for page in sorted(self._pages, key=lambda page: abs(page.number - (page_number or 1))):
            if page.number not in self._indexes:
                self._indexes[page.number] = _PageIndex(page)
            if citation := self._indexes[page.number].find_citation(key):
                return citation
        return None


class _PageIndex:
    def __init__(self, page: PdfPage) -> None:
        self._page_number = page.number
        self._words = page.text.split()
        keys = list(map(_normalize_word, self._words))
        self._key = "".join(keys)
        self._word_ends = list(accumulate(map(len, keys)))

    def find_citation(self, key: str) -> Citation | None:
        start = self._find_start(key)
        if start < 0:
            return None
        first_index = bisect_right(self._word_ends, start)
        end_index = bisect_right(self._word_ends, start + len(key) - 1) + 1
        before = " ".join(self._words[max(first_index - _MAX_CONTEXT_WORD_COUNT, 0) : first_index])
        after = " ".join(self._words[end_index : end_index + _MAX_CONTEXT_WORD_COUNT])
        if len(before) > CONTEXT_LENGTH:
            before = before[-CONTEXT_LENGTH:].partition(" ")[2]
        if len(after) > CONTEXT_LENGTH:
            after = after[:CONTEXT_LENGTH].rpartition(" ")[0]
        return Citation(
            page=self._page_number,
            quote=" ".join(self._words[first_index:end_index])[:MAX_QUOTE_LENGTH],
            context_before=before,
            context_after=after,
        )

    def _find_start(self, key: str) -> int:
        """Return the offset of key, preferring an occurrence that starts a word, or -1."""
        first_start = start = self._key.find(key)
        while start > 0 and self._word_ends[bisect_right(self._word_ends, start) - 1] != start:
            start = self._key.find(key, start + 1)
        return first_start if start < 0 else start


def _normalize_word(word: str) -> str:
    """Return the letters and digits of word, in lowercase and without accents."""
    if word.isascii() and word.isalnum():
        return word.lower()
    return _IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", word).casefold())
