"""Invite codes: 50 random bits in Crockford's Base32, written as XXXXX-XXXXX."""

import re
import secrets
import unicodedata

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_LENGTH = 5

_CODE_PATTERN = re.compile(f"[{ALPHABET}]{{{2 * GROUP_LENGTH}}}")
_LINK_PATTERN = re.compile(r"/JOIN/([\w-]+)")
_SEPARATOR_PATTERN = re.compile(r"[\W_]")
_SIMILAR_CHARACTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    return _group_characters("".join(secrets.choice(ALPHABET) for _ in range(2 * GROUP_LENGTH)))


def parse_code(text: str) -> str | None:
    """Return the canonical code in text, which is a typed code or contains an invite link."""
    text = unicodedata.normalize("NFKC", text).upper()
    link = _LINK_PATTERN.search(text)
    characters = _SEPARATOR_PATTERN.sub("", link[1] if link else text)
    characters = characters.translate(_SIMILAR_CHARACTERS)
    return _group_characters(characters) if _CODE_PATTERN.fullmatch(characters) else None


def _group_characters(characters: str) -> str:
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"
