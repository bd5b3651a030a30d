"""The failures of a chat completion, classified by what the caller can do about them."""


class LanguageModelError(Exception):
    """No valid reply was obtained. The message never contains the API key."""


class ServerUnavailableError(LanguageModelError):
    """The connection failed or the status code is temporary. A later attempt can succeed."""


class InvalidReplyError(LanguageModelError):
    """The reply failed parsing or validation. The next attempt sends the message to the model."""


class ContextOverflowError(LanguageModelError):
    """The prompt or the reply exceeded its token limit. A smaller input can succeed."""


class LanguageModelTimeoutError(LanguageModelError):
    """The deadline passed."""
