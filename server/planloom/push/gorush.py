"""Pushes through the operator's gorush gateway, which holds the APNs and FCM credentials."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass, field

import requests
from pydantic import BaseModel, ValidationError

from planloom.push.sender import PushMessage, PushPlatform, PushResult, PushSender
from planloom.settings import Settings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10
# The default of gorush's core.max_notification.
MAX_REQUEST_SIZE = 100
# The channel that the app creates.
ANDROID_CHANNEL_ID = "default"
# APNs's reason, and FCM's texts: gorush passes on no FCM error code.
UNREGISTERED_ERRORS = {"Unregistered", "Requested entity was not found.", "NotRegistered"}


class _Failure(BaseModel):
    notif_id: str = ""
    error: str = ""


class _Response(BaseModel):
    logs: list[_Failure] | None


@dataclass(frozen=True)
class GorushSender:
    url: str
    ios_bundle_id: str
    api_token: str | None = field(default=None, repr=False)

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        results: list[PushResult] = []
        try:
            for start in range(0, len(messages), MAX_REQUEST_SIZE):
                results += self._post_messages(messages[start : start + MAX_REQUEST_SIZE])
        except (requests.RequestException, ValidationError) as error:
            logger.warning("The request to PUSH_GATEWAY_URL failed: %s", error)
        return results + [PushResult.FAILED] * (len(messages) - len(results))

    def _post_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        # gorush masks the tokens in its response, so failures are matched by notif_id.
        notifications = [
            {"notif_id": str(index), **self._build_notification(message)}
            for index, message in enumerate(messages)
        ]
        response = requests.post(
            f"{self.url.rstrip('/')}/api/push",
            json={"notifications": notifications},
            headers={"Authorization": f"Bearer {self.api_token}"} if self.api_token else None,
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        failures = _Response.model_validate_json(response.content).logs or []
        results = {failure.notif_id: _classify_failure(failure) for failure in failures}
        return [results.get(str(index), PushResult.ACCEPTED) for index in range(len(messages))]

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        content: dict[str, object] = {
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
            # expo-notifications reads the app's data only from the key `body`.
            "data": {"body": message.data},
        }
        if message.platform is PushPlatform.IOS:
            alert = {"topic": self.ios_bundle_id, "push_type": "alert", "sound": "default"}
            return content | {"platform": 1, **alert}
        android = {"notification": {"channel_id": ANDROID_CHANNEL_ID}}
        return content | {"platform": 2, "priority": "high", "android": android}


def create_push_sender(settings: Settings) -> PushSender | None:
    if settings.push_gateway_url is None:
        return None
    token = settings.push_gateway_token
    return GorushSender(
        url=str(settings.push_gateway_url),
        ios_bundle_id=settings.push_ios_bundle_id,
        api_token=token.get_secret_value() if token else None,
    )


def _classify_failure(failure: _Failure) -> PushResult:
    if failure.error in UNREGISTERED_ERRORS:
        return PushResult.UNREGISTERED
    logger.warning("The push gateway could not deliver a message: %s", failure.error)
    return PushResult.FAILED
