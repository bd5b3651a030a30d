import pytest
from pydantic import ValidationError

from dev.fake_language_model import MODEL_NAME, FakeLanguageModel
from planloom.analysis.builtin import BuiltinAnalyzer
from planloom.analysis.language_model import LanguageModelAnalyzer
from planloom.analysis.schemas import ProjectSummary
from planloom.engines import EngineSettings, create_engines, load_command_engines
from planloom.planning.drafting import BuiltinDrafter
from planloom.planning.drafts import DraftingError, DraftRequest

BASE_URL = "http://127.0.0.1:8080"


@pytest.fixture(autouse=True)
def empty_variables(monkeypatch):
    for name in EngineSettings.model_fields:
        monkeypatch.setenv(name.upper(), "")


def test_empty_variables_select_the_builtin_engines():
    engines = create_engines(EngineSettings())
    assert isinstance(engines.analyzer, BuiltinAnalyzer)
    assert isinstance(engines.drafter, BuiltinDrafter)


def test_base_url_selects_the_language_model():
    engines = create_engines(EngineSettings(llm_base_url=BASE_URL, llm_model=MODEL_NAME))
    assert isinstance(engines.analyzer, LanguageModelAnalyzer)


def test_time_limit_grows_by_the_model_timeout():
    settings = EngineSettings(llm_base_url=BASE_URL, llm_model=MODEL_NAME, llm_timeout_seconds=45)
    builtin_limit_seconds = create_engines(EngineSettings()).time_limit_seconds
    assert create_engines(settings).time_limit_seconds == builtin_limit_seconds + 45


def test_padded_variables_reach_the_model_server(monkeypatch):
    with FakeLanguageModel() as server:
        server.api_key = "test-key"
        server.replies = [{"tasks": []}]
        monkeypatch.setenv("LLM_BASE_URL", f" {server.base_url}/v1/ ")
        monkeypatch.setenv("LLM_MODEL", f" {MODEL_NAME} ")
        monkeypatch.setenv("LLM_API_KEY", "test-key\n")
        drafter = create_engines(EngineSettings()).drafter
        with pytest.raises(DraftingError, match="targets have no task"):
            drafter.draft_tasks(DraftRequest(summary=ProjectSummary(title="Office move")))
    assert server.requests[0]["model"] == MODEL_NAME


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("LLM_BASE_URL", BASE_URL, "LLM_MODEL is required"),
        ("LLM_BASE_URL", "localhost:8080", "LLM_BASE_URL .*'http' or 'https'"),
        ("LLM_CONTEXT_TOKENS", "512", "LLM_CONTEXT_TOKENS .*4096"),
        ("LLM_API_KEY", "“quoted”", "LLM_API_KEY .*ASCII"),
    ],
)
def test_command_names_the_invalid_variable(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=expected_message):
        load_command_engines()


def test_settings_error_hides_the_api_key():
    with pytest.raises(ValidationError) as raised:
        EngineSettings(llm_base_url=BASE_URL, llm_api_key="test-key")
    assert "test-key" not in str(raised.value)
