"""Reads the TEAM.json of the plan command."""

import json
from pathlib import Path

from pydantic import ConfigDict, TypeAdapter, ValidationError, field_validator

from planloom.planning.schemas import TeamMember


class TeamFileError(Exception):
    pass


class _TeamFileMember(TeamMember):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    @field_validator("skills", "job_title", mode="before")
    @classmethod
    def convert_to_text(cls, value: object) -> object:
        """Accept null and a list of skills."""
        if isinstance(value, list):
            return ", ".join(map(str, value))
        return "" if value is None else value


def read_team_file(path: Path) -> list[TeamMember]:
    """Return the members in the JSON file at path, or raise TeamFileError."""
    try:
        # Given bytes, json.loads detects a byte order mark and UTF-16.
        members = TypeAdapter(list[_TeamFileMember]).validate_python(json.loads(path.read_bytes()))
    except OSError as error:
        raise TeamFileError(f"{path}: {error.strerror}.") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        location = "".join(f"[{key!r}]" for key in first_error["loc"])
        raise TeamFileError(
            f"{path}{location}: {first_error['msg']}. "
            'Expected [{"id", "displayName", "skills"}, ...].'
        ) from error
    except ValueError as error:
        raise TeamFileError(f"{path} is not valid JSON: {error}.") from error
    if not members:
        raise TeamFileError(f"{path} lists no members.")
    member_ids = [member.id for member in members]
    if duplicate_ids := sorted({item for item in member_ids if member_ids.count(item) > 1}):
        raise TeamFileError(f"{path} repeats the ids {duplicate_ids}.")
    return list(members)
