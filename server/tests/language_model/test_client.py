import json
import traceback
from dataclasses import replace

import pytest

from dev.fake_language_model import (
    LOADING_MODEL,
    Dialect,
    FakeLanguageModel,
    HttpResponse,
    Stall,
)
from planloom.language_model.client import MAX_ATTEMPT_COUNT, Prompt
from planloom.language_model.errors import (
    ContextOverflowError,
    InvalidReplyError,
    LanguageModelError,
    LanguageModelTimeoutError,
    ServerUnavailableError,
)
from planloom.language_model.replies import ReplySchema

API_KEY = "test-key-1234"
VALID_REPLY = {"text": "Done"}


class Answer(ReplySchema):
    text: str


def request_text(client, data="A brief"):
    prompt = Prompt("Reply with text.", Answer)
    return client.request_reply(prompt, {"document": data}, client.compute_deadline()).text


@pytest.mark.parametrize("dialect", Dialect)
def test_returns_the_validated_reply(model_server, chat_client, dialect):
    model_server.dialect = dialect
    model_server.replies = [VALID_REPLY]
    assert request_text(chat_client) == "Done"


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/", "/v1/chat/completions"])
def test_accepts_each_form_of_base_url(model_server, chat_client, suffix):
    model_server.replies = [VALID_REPLY]
    assert request_text(replace(chat_client, base_url=model_server.base_url + suffix)) == "Done"


def test_constrains_the_reply_with_a_schema(model_server, chat_client):
    model_server.replies = [VALID_REPLY]
    request_text(chat_client)
    assert model_server.requests[0]["response_format"]["json_schema"]["schema"] == {
        "type": "object",
        "properties": {"text": {"type": "string"}},
        "required": ["text"],
        "additionalProperties": False,
    }


def test_sends_reasoning_effort_only_when_configured(model_server, chat_client):
    model_server.replies = [VALID_REPLY]
    request_text(chat_client)
    request_text(replace(chat_client, reasoning_effort="none"))
    assert "reasoning_effort" not in model_server.requests[0]
    assert model_server.requests[1]["reasoning_effort"] == "none"


@pytest.mark.parametrize(
    "template",
    [
        "%s",
        "```json\n%s\n```",
        "Here it is:\n```\n%s\n```\nAnything {else}?",
        '<think>Perhaps {"text": "draft"}.</think>\n%s',
        'Perhaps {"text": "draft"}.</think>\n```json\n%s\n```',
    ],
)
def test_wrapped_json_with_backticks_in_a_string_parses_intact(model_server, chat_client, template):
    text = "Run ```npm ci``` and escape </think> in `{name}`"
    model_server.replies = [template % json.dumps({"text": text})]
    assert request_text(chat_client) == text


@pytest.mark.parametrize(
    "content", ["", '{"text": "Do', '{"text": 5}', "No.", '<think>{"text": "draft"}']
)
def test_fails_after_every_attempt_is_malformed(model_server, chat_client, content):
    model_server.replies = [content]
    with pytest.raises(InvalidReplyError):
        request_text(chat_client)
    assert len(model_server.requests) == MAX_ATTEMPT_COUNT


def test_retry_tells_the_model_why_its_reply_was_rejected(model_server, chat_client):
    model_server.replies = [{}, VALID_REPLY]
    assert request_text(chat_client) == "Done"
    assert "text: Field required" in model_server.requests[1]["messages"][1]["content"]


def test_backs_off_while_the_model_loads(model_server, chat_client, monkeypatch):
    delays = []
    monkeypatch.setattr("planloom.language_model.client.time.sleep", delays.append)
    model_server.replies = [LOADING_MODEL, LOADING_MODEL, VALID_REPLY]
    assert request_text(replace(chat_client, backoff_seconds=2)) == "Done"
    assert delays == [2, 8]


def test_reports_a_stopped_server(chat_client):
    with FakeLanguageModel() as stopped_server:
        client = replace(chat_client, base_url=stopped_server.base_url)
    with pytest.raises(ServerUnavailableError, match="ConnectionError"):
        request_text(client)


@pytest.mark.parametrize("dialect", [Dialect.OLLAMA, Dialect.VLLM])
def test_does_not_retry_an_unknown_model(model_server, chat_client, dialect):
    model_server.dialect = dialect
    with pytest.raises(LanguageModelError, match=r"HTTP 404\. model 'other' not found"):
        request_text(replace(chat_client, model="other"))
    assert len(model_server.requests) == 1


def test_reports_a_response_that_is_not_a_completion(model_server, chat_client):
    model_server.replies = [HttpResponse(200, "<html>Sign in</html>")]
    with pytest.raises(LanguageModelError, match="Check LLM_BASE_URL"):
        request_text(chat_client)


@pytest.mark.parametrize("dialect", Dialect)
@pytest.mark.parametrize("sentence", ["The team builds a booking site. ", "团队建设预约网站。"])
def test_detects_a_prompt_beyond_the_context(model_server, chat_client, dialect, sentence):
    model_server.dialect = dialect
    model_server.replies = [VALID_REPLY]
    with pytest.raises(ContextOverflowError):
        request_text(chat_client, sentence * (17_000 // len(sentence)))


def test_detects_a_reply_cut_at_max_tokens(model_server, chat_client):
    model_server.replies = [{"text": "word " * 2000}]
    with pytest.raises(ContextOverflowError, match="finish_reason=length"):
        request_text(chat_client)


@pytest.mark.parametrize("sends_keep_alive", [False, True])
def test_times_out_on_a_stalled_response(model_server, chat_client, sends_keep_alive):
    model_server.replies = [Stall(sends_keep_alive)]
    with pytest.raises(LanguageModelTimeoutError):
        request_text(replace(chat_client, timeout_seconds=0.2))


def test_authenticates_with_the_api_key(model_server, chat_client):
    model_server.api_key = API_KEY
    model_server.replies = [VALID_REPLY]
    assert request_text(replace(chat_client, api_key=API_KEY)) == "Done"
    with pytest.raises(LanguageModelError, match="HTTP 401"):
        request_text(chat_client)


@pytest.mark.parametrize("api_key", [API_KEY, f"{API_KEY}\ninvalid-header"])
def test_api_key_is_absent_from_errors_and_logs(model_server, chat_client, caplog, api_key):
    model_server.replies = [HttpResponse(500, {"error": {"message": f"Bad key {API_KEY}"}})]
    client = replace(chat_client, api_key=api_key)
    with pytest.raises(ServerUnavailableError) as raised:
        request_text(client)
    assert API_KEY not in "".join([*traceback.format_exception(raised.value), caplog.text])
    assert API_KEY not in repr(client)
