"""The operations of openapi.json, and how to send a request to one."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from planloom.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
FORM_TYPE = "multipart/form-data"
BOUNDARY = "contract-test-boundary"


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    is_public: bool
    success_status: int
    path_schemas: dict
    query_schemas: dict
    body_schema: dict | None
    has_form: bool


@dataclass(frozen=True)
class Request:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None


def resolve_schema(schema):
    reference = schema.get("$ref")
    return DOCUMENT["components"]["schemas"][reference.split("/")[-1]] if reference else schema


def parse_operation(path, method, item):
    parameters = item.get("parameters", [])
    content = item.get("requestBody", {}).get("content", {})
    return Operation(
        name=item["operationId"],
        method=method.upper(),
        path=path,
        is_public="security" not in item,
        success_status=int(min(item["responses"])),
        path_schemas={p["name"]: p["schema"] for p in parameters if p["in"] == "path"},
        query_schemas={p["name"]: p["schema"] for p in parameters if p["in"] == "query"},
        body_schema=next((resolve_schema(media["schema"]) for media in content.values()), None),
        has_form=FORM_TYPE in content,
    )


OPERATIONS = [
    parse_operation(path, method, item)
    for path, items in DOCUMENT["paths"].items()
    for method, item in items.items()
]


def send_request(client, operation, request):
    """Encode request here, because the test client refuses to send invalid text."""
    path = operation.path.format_map(
        {name: quote(encode_text(value), safe="") for name, value in request.path.items()}
    )
    query = urlencode({name: encode_text(value) for name, value in request.query.items()})
    options = {"query_string": query}
    if operation.has_form:
        content_type = f"{FORM_TYPE}; boundary={BOUNDARY}"
        options |= {"data": encode_form(request.body), "content_type": content_type}
    elif operation.body_schema:
        data = request.body if isinstance(request.body, bytes) else json.dumps(request.body)
        options |= {"data": data, "content_type": "application/json"}
    return client.send_request(operation.method, path, buffered=True, **options)


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_form(fields):
    """A field that holds bytes is a file part, named by the form's fileName."""
    parts = []
    for name, value in fields.items():
        header = f'--{BOUNDARY}\r\nContent-Disposition: form-data; name="{name}"'
        if isinstance(value, bytes):
            header += f'; filename="{fields.get("fileName")}"'
        parts += [encode_text(header), b"", encode_text(value)]
    return b"\r\n".join([*parts, f"--{BOUNDARY}--\r\n".encode()])
