"""Requests schema-constrained chat completions, with bounded retries and a deadline."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any, Generic

import requests

from planloom.language_model.errors import (
    InvalidReplyError,
    LanguageModelTimeoutError,
    ServerUnavailableError,
)
from planloom.language_model.replies import Reply, build_json_schema, parse_reply
from planloom.language_model.responses import classify_error, read_content
from planloom.language_model.tokens import estimate_max_tokens, estimate_min_tokens, serialize_data

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
CONNECT_TIMEOUT_SECONDS = 10
MAX_REPLY_TOKENS = 16_384
REPLY_CONTEXT_SHARE = 3 / 8
MAX_FEEDBACK_LENGTH = 300
# Covers the chat template's markup and the feedback of a retry.
RESERVED_TOKENS = 200


@dataclass(frozen=True)
class Prompt(Generic[Reply]):
    """Trusted instructions, sent as the system message, and the model of the reply."""

    instructions: str
    reply_type: type[Reply]


@dataclass(frozen=True)
class ChatClient:
    base_url: str
    model: str
    context_tokens: int
    timeout_seconds: float
    api_key: str | None = field(default=None, repr=False)
    reasoning_effort: str | None = None
    backoff_seconds: float = 2

    @property
    def completions_url(self) -> str:
        root_url = self.base_url.rstrip("/").removesuffix("/chat/completions").removesuffix("/v1")
        return f"{root_url}/v1/chat/completions"

    @property
    def max_reply_tokens(self) -> int:
        return min(int(self.context_tokens * REPLY_CONTEXT_SHARE), MAX_REPLY_TOKENS)

    def compute_data_budget(self, prompt: Prompt[Reply]) -> int:
        """Return the number of tokens that the context leaves for the data of prompt."""
        instruction_tokens = estimate_max_tokens(prompt.instructions)
        return self.context_tokens - self.max_reply_tokens - instruction_tokens - RESERVED_TOKENS

    def compute_deadline(self) -> float:
        """Return the time.monotonic() value at which a job that starts now times out."""
        return time.monotonic() + self.timeout_seconds

    def request_reply(
        self,
        prompt: Prompt[Reply],
        data: object,
        deadline: float,
        validate_reply: Callable[[Reply], None] | None = None,
    ) -> Reply:
        """Return the model's reply to prompt about the untrusted data, or raise LanguageModelError.

        validate_reply rejects a reply by raising InvalidReplyError.
        """
        feedback = ""
        attempt_count = 0
        while True:
            attempt_count += 1
            try:
                content = self._request_content(prompt, serialize_data(data) + feedback, deadline)
                reply = parse_reply(content, prompt.reply_type)
                if validate_reply:
                    validate_reply(reply)
                return reply
            except (InvalidReplyError, ServerUnavailableError) as error:
                logger.warning("Chat completion attempt %d failed: %s", attempt_count, error)
                if attempt_count == MAX_ATTEMPT_COUNT:
                    raise
                if isinstance(error, InvalidReplyError):
                    # At temperature 0 an unchanged prompt would repeat the same reply.
                    reason = str(error)[:MAX_FEEDBACK_LENGTH]
                    feedback = f"\n\nAttempt {attempt_count} was rejected. {reason}"
                else:
                    delay_seconds = self.backoff_seconds * 4 ** (attempt_count - 1)
                    time.sleep(min(delay_seconds, self._require_remaining_seconds(deadline)))

    def _request_content(self, prompt: Prompt[Reply], user_content: str, deadline: float) -> str:
        status_code, body = self._post_json(self._build_body(prompt, user_content), deadline)
        if status_code != HTTPStatus.OK:
            raise classify_error(status_code, body, self.api_key)
        return read_content(body, estimate_min_tokens(f"{prompt.instructions} {user_content}"))

    def _build_body(self, prompt: Prompt[Reply], user_content: str) -> dict[str, Any]:
        body = {
            "model": self.model,
            "stream": False,
            "temperature": 0,
            "max_tokens": self.max_reply_tokens,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": user_content},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": prompt.reply_type.__name__,
                    "strict": True,
                    "schema": build_json_schema(prompt.reply_type),
                },
            },
        }
        if self.reasoning_effort:
            body["reasoning_effort"] = self.reasoning_effort
        return body

    def _post_json(self, body: dict[str, Any], deadline: float) -> tuple[int, bytes]:
        remaining_seconds = self._require_remaining_seconds(deadline)
        try:
            with requests.post(
                self.completions_url,
                json=body,
                headers={"Authorization": f"Bearer {self.api_key}"} if self.api_key else {},
                timeout=(min(CONNECT_TIMEOUT_SECONDS, remaining_seconds), remaining_seconds),
                allow_redirects=False,
                stream=True,
            ) as response:
                # The timeout of requests applies to each read, and keep-alive chunks reset it.
                chunks = []
                for chunk in response.iter_content(chunk_size=None):
                    self._require_remaining_seconds(deadline)
                    chunks.append(chunk)
                return response.status_code, b"".join(chunks)
        except requests.RequestException as error:
            # The exception's own message can contain the URL or a header value.
            error_name = type(error).__name__
        self._require_remaining_seconds(deadline)
        raise ServerUnavailableError(f"The request to LLM_BASE_URL failed with {error_name}.")

    def _require_remaining_seconds(self, deadline: float) -> float:
        remaining_seconds = deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise LanguageModelTimeoutError(
                f"The model did not finish within LLM_TIMEOUT_SECONDS={self.timeout_seconds:g}."
            )
        return remaining_seconds
