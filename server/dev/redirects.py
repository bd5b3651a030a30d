"""Lets an authorization run from a phone, Expo Go or the browser preview."""

import re

from flask import Response

from planloom.services import APP_REDIRECT_URI, get_settings

DEV_REDIRECT_URI_PATTERN = re.compile(
    rf"{APP_REDIRECT_URI}|exp://[\w.-]+:\d+/--/oauth|http://(localhost|127\.0\.0\.1):\d+/oauth"
)


def make_redirect_relative(response: Response) -> Response:
    """Keep a redirect to this server on the request's host: a phone cannot reach localhost."""
    public_url = get_settings().get_public_url("/")
    if response.location and response.location.startswith(public_url):
        response.location = "/" + response.location.removeprefix(public_url)
    return response
