from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from planloom.schema import InputSchema


class AuthorizationQuery(InputSchema):
    """The app's authorization request, with the parameter names of RFC 6749 and RFC 7636."""

    model_config = ConfigDict(alias_generator=None)

    redirect_uri: Annotated[str, Field(max_length=200)]
    state: Annotated[str, Field(min_length=1, max_length=200)]
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"]


class AuthorizationGrant(InputSchema):
    code: Annotated[str, Field(max_length=200)]
    code_verifier: Annotated[str, Field(min_length=43, max_length=128)]
