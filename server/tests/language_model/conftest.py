import pytest

from dev.fake_language_model import MODEL_NAME, FakeLanguageModel
from planloom.language_model.client import ChatClient


@pytest.fixture
def model_server():
    with FakeLanguageModel() as server:
        yield server


@pytest.fixture
def chat_client(model_server):
    return ChatClient(
        base_url=model_server.base_url,
        model=MODEL_NAME,
        context_tokens=model_server.context_tokens,
        timeout_seconds=60,
        backoff_seconds=0,
    )
