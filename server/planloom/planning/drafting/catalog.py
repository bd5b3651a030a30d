"""Loads the language-independent rules in data/: kinds of work and types of project."""

import tomllib
from collections.abc import Iterator
from enum import IntEnum, StrEnum
from functools import cache
from pathlib import Path
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, TypeAdapter

DATA_DIRECTORY = Path(__file__).parent / "data"

# The kinds that the code refers to by name.
PLAN_KIND_NAME = "plan"
GENERAL_KIND_NAME = "general"
FEATURE_KIND_NAME = "feature"
PRODUCT_KIND_NAME = "application"
MOBILE_KIND_NAME = "mobile"
RESEARCH_KIND_NAME = "research"
EVALUATION_KIND_NAME = "evaluation"
IMPROVEMENT_KIND_NAME = "improvement"
DELIVERED_WORK_KIND_NAME = "delivered_work"
CRITERIA_KIND_NAME = "criteria"
MILESTONE_KIND_NAME = "milestone"
PRODUCT_KIND_NAMES = (PRODUCT_KIND_NAME, MOBILE_KIND_NAME)


class Stage(IntEnum):
    """The position of a kind of work in the life cycle of a project."""

    DEFINE = 0
    PREPARE = 1
    BUILD = 2
    VERIFY = 3
    LAUNCH = 4
    CLOSE = 5


class Domain(StrEnum):
    """The projects in which a kind of work is expected."""

    ANY = "any"
    SOFTWARE = "software"
    PHYSICAL = "physical"


def split_commas(text: str) -> list[str]:
    return [entry.strip() for entry in text.split(",") if entry.strip()]


NameList = Annotated[tuple[str, ...], BeforeValidator(split_commas)]


class DataModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Kind(DataModel):
    """A kind of work. docs/task-drafting.md documents the fields."""

    name: str
    rank: int
    stage: Stage
    domain: Domain = Domain.ANY
    days: int
    skills: NameList
    follows: NameList = ()
    follows_related: NameList = ()
    covers: NameList = ()
    overrides: NameList = ()
    follows_stages: bool = False
    is_feature: bool = False
    is_document: bool = False
    is_procedure: bool = False
    split_count: int | None = None


class Variant(DataModel):
    """A narrower sort of a kind of work. Empty skills leave those of the kind."""

    days: int
    skills: NameList = ()


class ProjectType(DataModel):
    """A type of project. data/project_types.toml documents the fields."""

    name: str
    domain: Domain
    default_kind: str
    essential_kinds: dict[str, NameList]


def read_data_file(relative_path: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


def read_stage_files(directory: str) -> Iterator[tuple[Stage, str, dict[str, Any]]]:
    """Yield the stage, name and fields of each kind in directory. File names start with a stage."""
    for stage in Stage:
        for path in sorted((DATA_DIRECTORY / directory).glob(f"{stage.name.lower()}*.toml")):
            for name, table in read_data_file(f"{directory}/{path.name}").items():
                yield stage, name, table


@cache
def load_kinds() -> dict[str, Kind]:
    return {
        name: Kind(name=name, rank=rank, stage=stage, **table)
        for rank, (stage, name, table) in enumerate(read_stage_files("kinds"))
    }


@cache
def load_variants() -> dict[str, dict[str, Variant]]:
    """Return the variants by kind name and then by variant name."""
    return TypeAdapter(dict[str, dict[str, Variant]]).validate_python(
        read_data_file("variants.toml")
    )


@cache
def load_project_types() -> dict[str, ProjectType]:
    tables = read_data_file("project_types.toml")
    return {name: ProjectType(name=name, **table) for name, table in tables.items()}
