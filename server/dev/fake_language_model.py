"""A loopback chat-completions server with the documented failures of llama.cpp, Ollama and vLLM.

It runs no model: the caller scripts each reply.
"""

import json
import threading
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, Self

MODEL_NAME = "fake-model"
CHARACTERS_PER_TOKEN = 4
POLL_INTERVAL_SECONDS = 0.01

JsonObject = dict[str, Any]


class Dialect(StrEnum):
    LLAMA_CPP = "llama.cpp"
    OLLAMA = "ollama"
    VLLM = "vllm"


@dataclass(frozen=True)
class HttpResponse:
    status_code: int
    body: JsonObject | str


@dataclass(frozen=True)
class Stall:
    """A response that never completes. With sends_keep_alive, it sends whitespace meanwhile."""

    sends_keep_alive: bool = False


# A string is the message content, and an object is serialized to become it.
ScriptedReply = str | JsonObject | HttpResponse | Stall

LOADING_MODEL = HttpResponse(
    503, {"error": {"code": 503, "message": "Loading model", "type": "unavailable_error"}}
)


class FakeLanguageModel:
    """A context manager. Each request consumes one entry of replies, and the last one repeats.

    An entry can be a function of the JSON data in the request's user message.
    """

    def __init__(self) -> None:
        self.dialect = Dialect.LLAMA_CPP
        self.context_tokens = 4096
        self.api_key: str | None = None
        self.replies: list[ScriptedReply | Callable[[JsonObject], ScriptedReply]] = []
        self.requests: list[JsonObject] = []
        self.stopped = threading.Event()
        self._server = _Server(self)
        self.base_url = f"http://127.0.0.1:{self._server.server_port}"

    def __enter__(self) -> Self:
        threading.Thread(target=self._server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stopped.set()
        self._server.shutdown()
        self._server.server_close()

    def handle_request(self, request: JsonObject, authorization: str) -> HttpResponse | Stall:
        self.requests.append(request)
        prompt_tokens = sum(count_tokens(message["content"]) for message in request["messages"])
        if error := self._check_request(request, authorization, prompt_tokens):
            return error
        if prompt_tokens > self.context_tokens:
            # Ollama keeps about half of the context and reports success.
            prompt_tokens = self.context_tokens // 2 + 2

        reply = self.replies.pop(0) if len(self.replies) > 1 else self.replies[0]
        if callable(reply):
            reply = reply(read_request_data(request))
        if isinstance(reply, HttpResponse | Stall):
            return reply
        content = reply if isinstance(reply, str) else json.dumps(reply)
        max_tokens = min(request["max_tokens"], self.context_tokens - prompt_tokens)
        choice = {
            "index": 0,
            "message": {
                "role": "assistant",
                "content": content[: max_tokens * CHARACTERS_PER_TOKEN],
            },
            "finish_reason": "length" if count_tokens(content) > max_tokens else "stop",
        }
        return HttpResponse(200, {"choices": [choice], "usage": {"prompt_tokens": prompt_tokens}})

    def _check_request(
        self, request: JsonObject, authorization: str, prompt_tokens: int
    ) -> HttpResponse | None:
        if self.api_key and authorization != f"Bearer {self.api_key}":
            return self._create_error(401, "authentication_error", "Invalid API Key")
        if request["model"] != MODEL_NAME and self.dialect != Dialect.LLAMA_CPP:
            error_type = "NotFoundError" if self.dialect == Dialect.VLLM else "not_found_error"
            return self._create_error(404, error_type, f"model '{request['model']}' not found")
        if self.dialect == Dialect.VLLM:
            if "name" not in request["response_format"]["json_schema"]:
                return self._create_error(400, "BadRequestError", "json_schema.name is required")
            if prompt_tokens + request["max_tokens"] > self.context_tokens:
                message = f"This model's maximum context length is {self.context_tokens} tokens."
                return self._create_error(400, "BadRequestError", message)
        if self.dialect == Dialect.LLAMA_CPP and prompt_tokens > self.context_tokens:
            return self._create_error(
                400,
                "exceed_context_size_error",
                "the request exceeds the available context size",
                n_prompt_tokens=prompt_tokens,
                n_ctx=self.context_tokens,
            )
        return None

    def _create_error(
        self, status_code: int, error_type: str, message: str, **fields: int
    ) -> HttpResponse:
        dialect_fields: dict[Dialect, JsonObject] = {
            Dialect.LLAMA_CPP: {"code": status_code},
            Dialect.OLLAMA: {"param": None, "code": None},
            Dialect.VLLM: {"param": None, "code": status_code},
        }
        error = {"message": message, "type": error_type, **dialect_fields[self.dialect], **fields}
        return HttpResponse(status_code, {"error": error})


def count_tokens(text: str) -> int:
    return -(-len(text) // CHARACTERS_PER_TOKEN)


def read_request_data(request: JsonObject) -> JsonObject:
    """Return the JSON object at the start of the request's user message."""
    data: JsonObject = json.JSONDecoder().raw_decode(request["messages"][-1]["content"])[0]
    return data


class _Server(ThreadingHTTPServer):
    def __init__(self, fake: FakeLanguageModel) -> None:
        super().__init__(("127.0.0.1", 0), _Handler)
        self.fake = fake


class _Handler(BaseHTTPRequestHandler):
    server: _Server
    protocol_version = "HTTP/1.1"

    def do_POST(self) -> None:
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        response: HttpResponse | Stall = HttpResponse(404, "404 page not found")
        if self.path == "/v1/chat/completions":
            authorization = self.headers.get("Authorization", "")
            response = self.server.fake.handle_request(request, authorization)
        self.close_connection = True
        with suppress(ConnectionError):
            if isinstance(response, Stall):
                self._stall_response(response)
            else:
                self._write_response(response)

    def log_message(self, *arguments: object) -> None:
        """Disable the access log."""

    def _write_response(self, response: HttpResponse) -> None:
        text = response.body if isinstance(response.body, str) else json.dumps(response.body)
        self.send_response(response.status_code)
        self.send_header("Content-Length", str(len(text.encode())))
        self.end_headers()
        self.wfile.write(text.encode())

    def _stall_response(self, stall: Stall) -> None:
        if stall.sends_keep_alive:
            self.send_response(200)
            self.send_header("Transfer-Encoding", "chunked")
            self.end_headers()
        while not self.server.fake.stopped.wait(POLL_INTERVAL_SECONDS):
            if stall.sends_keep_alive:
                self.wfile.write(b"1\r\n \r\n")
