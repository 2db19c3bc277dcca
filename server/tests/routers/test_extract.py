import base64

import pytest

from app.limits import MAX_IMAGE_BYTE_COUNT, MAX_PDF_BYTE_COUNT
from tests.support.api import (
    build_extraction_body,
    build_file_body,
    build_text_body,
    create_test_client,
    get_error,
    list_titles,
)
from tests.support.upload_files import build_text_pdf, draw_text_image, save_image

EVENT_LINE = "Chemistry 4 March 2027 14:00"
PDF = build_text_pdf([EVENT_LINE])
PNG = save_image(draw_text_image(EVENT_LINE))


@pytest.fixture(scope="module")
def rule_based_client(setting_values):
    with create_test_client(**{**setting_values, "extractor": "rule_based"}) as test_client:
        yield test_client


@pytest.fixture(params=["client", "rule_based_client"], ids=["llm", "rule_based"])
def each_client(request):
    return request.getfixturevalue(request.param)


def test_rule_based_extractor_reads_text_while_the_database_is_down(rule_based_client):
    text = "Math Mon 3 Mar 9:00–10:30 Room B2; Chem Tue 4 Mar 14:00 Lab 1"

    body = rule_based_client.post("/extract", json=build_text_body(text)).json()

    names = ("title", "date", "startTime", "endTime", "location")
    assert body["modelUsed"] == "rule_based"
    assert [[event[name] for name in names] for event in body["events"]] == [
        ["Math", "2027-03-03", "09:00", "10:30", "Room B2"],
        ["Chem", "2027-03-04", "14:00", None, "Lab 1"],
    ]


@pytest.mark.parametrize(
    "body",
    [
        build_extraction_body("link", text=EVENT_LINE),
        build_file_body("pdf", PDF),
        build_file_body("image", PNG),
        build_extraction_body("pdf", file=base64.encodebytes(PDF).decode()),
    ],
    ids=["link", "pdf", "image", "wrapped base64"],
)
def test_rule_based_extractor_reads_each_kind(rule_based_client, body):
    assert list_titles(rule_based_client.post("/extract", json=body)) == ["Chemistry"]


@pytest.mark.parametrize(
    "body",
    [
        {},
        [],
        build_extraction_body("text"),
        build_extraction_body("video", text="Math"),
        build_extraction_body("image", text="Math"),
        build_extraction_body("image", file="not base64"),
        build_extraction_body("image", file="课程表"),
        build_text_body("Math", file="AAAA"),
        build_text_body("x" * 20_001),
        build_text_body("Math", captureDate="2027-02-30"),
        build_text_body("Math", unknownField=1),
    ],
)
def test_invalid_body_gives_invalid_request(client, body):
    assert get_error(client.post("/extract", json=body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "time_zone",
    ["Mars/Base", "", "America", "../zone", "a\0", "tzdata.zi", pytest.param("a" * 400, id="long")],
)
def test_invalid_time_zone_gives_invalid_request(client, time_zone):
    response = client.post("/extract", json=build_text_body("Math", timeZone=time_zone))

    assert get_error(response) == (422, "invalid_request")
    assert "timeZone" in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "cut", "binary", "nested"],
)
def test_body_that_is_not_json_gives_invalid_request(client, content):
    response = client.post(
        "/extract", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_text_at_the_length_limit_is_accepted(each_client):
    assert each_client.post("/extract", json=build_text_body("," * 20_000)).status_code == 200


@pytest.mark.parametrize(
    ("kind", "content", "expected_code"),
    [
        pytest.param("image", b"", "unsupported_file", id="empty image"),
        pytest.param("image", PNG[: len(PNG) // 2], "unsupported_file", id="truncated image"),
        pytest.param("image", PDF, "unsupported_file", id="PDF as image"),
        pytest.param("image", b"%!PS-Adobe-3.0 EPSF-3.0", "unsupported_file", id="PostScript"),
        pytest.param("pdf", b"", "unsupported_file", id="empty PDF"),
        pytest.param("pdf", PDF[:200], "unsupported_file", id="truncated PDF"),
        pytest.param("pdf", PNG, "unsupported_file", id="image as PDF"),
        pytest.param("pdf", build_text_pdf(["Math"] * 21), "too_many_pages", id="21 pages"),
        pytest.param("pdf", build_text_pdf(["Math"], "secret"), "encrypted_pdf", id="password"),
    ],
)
def test_unusable_file_gives_its_code(each_client, kind, content, expected_code):
    response = each_client.post("/extract", json=build_file_body(kind, content))

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("kind", "byte_count", "expected_status_code"),
    [
        ("image", MAX_IMAGE_BYTE_COUNT, 200),
        ("image", MAX_IMAGE_BYTE_COUNT + 1, 413),
        ("pdf", MAX_PDF_BYTE_COUNT, 200),
        ("pdf", MAX_PDF_BYTE_COUNT + 1, 413),
    ],
)
def test_file_size_limit_is_exact(client, kind, byte_count, expected_status_code):
    content = (PDF if kind == "pdf" else PNG).ljust(byte_count)

    response = client.post("/extract", json=build_file_body(kind, content))

    assert response.status_code == expected_status_code
