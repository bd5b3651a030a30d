"""Writes users' text as GitHub Markdown that renders literally and notifies nobody."""

import re
from collections.abc import Iterable

_URL_PATTERN = re.compile(r"(https?://[^\s<>\\]*[\w/])")
_MARKUP_PATTERN = re.compile(r"[\\`*_\[\]<>#|~&$]")
# The start of a list, a rule or an underlined heading.
_BLOCK_MARKER_PATTERN = re.compile(r"^(?=[-+=])|^\d+(?=[.)](?:\s|$))")
# An at sign inside an email address is not a mention.
_MENTION_PATTERN = re.compile(r"@{2,}|(?<![A-Za-z0-9])@(?=\w)")
_ISSUE_REFERENCE_PATTERN = re.compile(r"#(?=\d)")
_WORD_JOINER = "\u2060"


def remove_references(text: str) -> str:
    """Return text without the mentions and issue references that GitHub would act on."""
    return _ISSUE_REFERENCE_PATTERN.sub(f"#{_WORD_JOINER}", _MENTION_PATTERN.sub("", text))


def escape_line(text: str) -> str:
    parts = _URL_PATTERN.split(" ".join(text.split()))
    line = "".join(
        f"<{part}>" if index % 2 else _MARKUP_PATTERN.sub(r"\\\g<0>", remove_references(part))
        for index, part in enumerate(parts)
    )
    return _BLOCK_MARKER_PATTERN.sub(r"\g<0>\\", line)


def escape_paragraphs(text: str) -> str:
    return "\n\n".join(escape_line(line) for line in text.splitlines() if line.strip())


def format_list(items: Iterable[str]) -> str:
    return "\n".join(f"- {escape_line(item)}" for item in items)


def format_checklist(items: Iterable[tuple[str, bool]]) -> str:
    return "\n".join(f"- [{'x' if done else ' '}] {escape_line(text)}" for text, done in items)


def format_section(heading: str, content: str) -> str:
    """Return "" if content is empty."""
    return content and f"## {escape_line(heading)}\n\n{content}"


def join_blocks(*blocks: str) -> str:
    return "\n\n".join(block for block in blocks if block) + "\n"
