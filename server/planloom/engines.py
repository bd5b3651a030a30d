"""Selects the built-in or the language-model engines from the environment."""

import re
import sys
from dataclasses import dataclass
from typing import Self

from pydantic import AnyHttpUrl, Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from planloom.analysis.analyzer import DocumentAnalyzer
from planloom.analysis.builtin import BuiltinAnalyzer
from planloom.analysis.language_model import LanguageModelAnalyzer
from planloom.analysis.pdf import EXTRACTION_TIMEOUT_SECONDS
from planloom.language_model.client import ChatClient
from planloom.planning.drafting import BuiltinDrafter
from planloom.planning.drafts import TaskDrafter
from planloom.planning.language_model import LanguageModelDrafter

# Ollama's smallest default, and the least that holds the instructions, some text and a reply.
MIN_CONTEXT_TOKENS = 4096
# The allowance for the steps that follow text extraction and involve no model.
PROCESSING_SECONDS = 30


class EngineSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, str_strip_whitespace=True, hide_input_in_errors=True
    )

    llm_base_url: AnyHttpUrl | None = None
    llm_model: str = ""
    llm_api_key: SecretStr = SecretStr("")
    llm_context_tokens: int = Field(default=MIN_CONTEXT_TOKENS, ge=MIN_CONTEXT_TOKENS)
    llm_timeout_seconds: int = Field(default=600, ge=1, le=3600)
    llm_reasoning_effort: str = ""

    @field_validator("llm_api_key")
    @classmethod
    def check_api_key(cls, api_key: SecretStr) -> SecretStr:
        if not re.fullmatch("[ -~]*", api_key.get_secret_value()):
            raise ValueError("LLM_API_KEY must contain only printable ASCII characters")
        return api_key

    @model_validator(mode="after")
    def require_model(self) -> Self:
        if self.llm_base_url and not self.llm_model:
            raise ValueError("LLM_MODEL is required when LLM_BASE_URL is set")
        return self


@dataclass(frozen=True)
class Engines:
    analyzer: DocumentAnalyzer
    drafter: TaskDrafter
    # The longest that one analyze_document or draft_tasks call takes.
    time_limit_seconds: int


def create_engines(settings: EngineSettings) -> Engines:
    builtin_limit_seconds = int(EXTRACTION_TIMEOUT_SECONDS) + PROCESSING_SECONDS
    if settings.llm_base_url is None:
        return Engines(BuiltinAnalyzer(), BuiltinDrafter(), builtin_limit_seconds)
    client = ChatClient(
        base_url=str(settings.llm_base_url),
        model=settings.llm_model,
        context_tokens=settings.llm_context_tokens,
        timeout_seconds=settings.llm_timeout_seconds,
        api_key=settings.llm_api_key.get_secret_value() or None,
        reasoning_effort=settings.llm_reasoning_effort or None,
    )
    return Engines(
        LanguageModelAnalyzer(client),
        LanguageModelDrafter(client),
        builtin_limit_seconds + settings.llm_timeout_seconds,
    )


def load_command_engines() -> Engines:
    """Return the configured engines for a command, or exit with one line per invalid setting."""
    try:
        return create_engines(EngineSettings())
    except ValidationError as error:
        lines = (
            " ".join(["invalid_settings:", *(str(key).upper() for key in item["loc"]), item["msg"]])
            for item in error.errors()
        )
        sys.exit("\n".join(lines))
