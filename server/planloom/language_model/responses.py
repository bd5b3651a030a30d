"""Interprets the HTTP responses of llama.cpp, Ollama and vLLM."""

from http import HTTPStatus

from pydantic import BaseModel, Field, ValidationError

from planloom.language_model.errors import (
    ContextOverflowError,
    LanguageModelError,
    ServerUnavailableError,
)

MAX_SERVER_MESSAGE_LENGTH = 300
TEMPORARY_STATUS_CODES = frozenset({408, 429, 500, 502, 503, 504})


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Usage(BaseModel):
    prompt_tokens: int | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)
    usage: _Usage | None = None


class _ErrorDetail(BaseModel):
    message: str = ""
    type: str | None = None


class _ErrorResponse(BaseModel):
    error: _ErrorDetail


def read_content(body: bytes, min_prompt_tokens: int) -> str:
    """Return the message content of a 200 response, unless the prompt or reply was truncated."""
    try:
        completion = _Completion.model_validate_json(body)
    except ValidationError:
        raise LanguageModelError(
            "The response is not a chat completion. Check LLM_BASE_URL."
        ) from None
    prompt_tokens = completion.usage.prompt_tokens if completion.usage else None
    # Ollama answers 200 after cutting an oversized prompt to about half of its context.
    if prompt_tokens and prompt_tokens < min_prompt_tokens:
        raise ContextOverflowError(
            f"The server truncated the prompt: prompt_tokens={prompt_tokens}, expected at least "
            f"{min_prompt_tokens}. LLM_CONTEXT_TOKENS must not exceed the server's context size."
        )
    choice = completion.choices[0]
    if choice.finish_reason == "length":
        raise ContextOverflowError(
            "The reply is incomplete: finish_reason=length. Raise the server's context size and "
            "LLM_CONTEXT_TOKENS, or lower LLM_REASONING_EFFORT."
        )
    return choice.message.content or ""


def classify_error(status_code: int, body: bytes, api_key: str | None) -> LanguageModelError:
    """Return the exception for an error response, with api_key removed from its message."""
    try:
        detail = _ErrorResponse.model_validate_json(body).error
    except ValidationError:
        detail = _ErrorDetail()
    server_message = detail.message.replace(api_key, "[redacted]") if api_key else detail.message
    message = f"The server returned HTTP {status_code}. {server_message}".strip()
    message = message[:MAX_SERVER_MESSAGE_LENGTH]

    # vLLM uses one error type for every 400, so only its message identifies an overflow.
    if status_code == HTTPStatus.BAD_REQUEST and (
        detail.type == "exceed_context_size_error" or "maximum context length" in detail.message
    ):
        return ContextOverflowError(message)
    if status_code in TEMPORARY_STATUS_CODES:
        return ServerUnavailableError(message)
    return LanguageModelError(message)
