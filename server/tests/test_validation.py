import json

import pytest

from tests.support import (
    BUILDERS_BY_PATH,
    DOSE_PATH,
    ENTRY_PATH,
    PACK_ID,
    PACK_PATH,
    build_entry,
    build_pill_type,
    build_segment,
    get_error_fields,
    post_register,
)

INVALID_FIELDS = [
    (ENTRY_PATH, {"id": PACK_ID}, "id"),
    (ENTRY_PATH, {"date": "2027-02-29"}, "date"),
    (ENTRY_PATH, {"date": "0001-01-01"}, "date"),
    (ENTRY_PATH, {"date": 86400}, "date"),
    (ENTRY_PATH, {"flow": "extreme"}, "flow"),
    (ENTRY_PATH, {"moods": ["calm"] * 201}, "moods"),
    (ENTRY_PATH, {"moods": ["x" * 101]}, "moods.0"),
    (ENTRY_PATH, {"body": ["nul\x00"]}, "body.0"),
    (ENTRY_PATH, {"sex": {"libido": 4}}, "sex.libido"),
    (ENTRY_PATH, {"sex": {"libido": True}}, "sex.libido"),
    (
        ENTRY_PATH,
        {"conditionSymptoms": [{"code": "aura", "intensity": 0}]},
        "conditionSymptoms.0.intensity",
    ),
    (ENTRY_PATH, {"note": "x" * 2001}, "note"),
    (ENTRY_PATH, {"note": "nul\x00"}, "note"),
    (ENTRY_PATH, {"note": "lone surrogate \ud83d"}, "note"),
    (ENTRY_PATH, {"updatedAt": "2027-02-01T08:00:00"}, "updatedAt"),
    (ENTRY_PATH, {"updatedAt": "9999-12-31T23:59:59-12:00"}, "updatedAt"),
    (ENTRY_PATH, {"updatedAt": 1801468800}, "updatedAt"),
    (ENTRY_PATH, {"fieldUpdatedAt": {"note": "yesterday"}}, "fieldUpdatedAt.note"),
    (DOSE_PATH, {"packId": "not-a-uuid"}, "packId"),
    (DOSE_PATH, {"dayIndex": -1}, "dayIndex"),
    (DOSE_PATH, {"dayIndex": 2**31}, "dayIndex"),
    (DOSE_PATH, {"source": "watch"}, "source"),
    (PACK_PATH, {"reminderTimes": []}, "reminderTimes"),
    (PACK_PATH, {"reminderTimes": ["08:00", "09:00", "10:00", "11:00"]}, "reminderTimes"),
    (PACK_PATH, {"reminderTimes": ["24:00"]}, "reminderTimes.0"),
    (PACK_PATH, {"reminderTimes": ["08:00\n"]}, "reminderTimes.0"),
    (PACK_PATH, {"packsOnHand": 100}, "packsOnHand"),
    (PACK_PATH, {"refillAlertDaysBefore": 61}, "refillAlertDaysBefore"),
    (PACK_PATH, {"pillType": build_pill_type(activeDays=366)}, "pillType.activeDays"),
    (PACK_PATH, {"pillType": build_pill_type(placeboDays=8)}, "pillType.placeboDays"),
    (PACK_PATH, {"scheduleSegments": [build_segment()] * 401}, "scheduleSegments"),
    (
        PACK_PATH,
        {"scheduleSegments": [build_segment(timeZone="Mars/Olympus")]},
        "scheduleSegments.0.timeZone",
    ),
    ("/profile", {"homeTimeZone": "Europe"}, "homeTimeZone"),
    ("/profile", {"homeTimeZone": "Factory"}, "homeTimeZone"),
    ("/profile", {"travelMode": "away"}, "travelMode"),
]


@pytest.mark.parametrize(("path", "overrides", "expected_field"), INVALID_FIELDS)
def test_invalid_field_gets_422_with_its_name(account, path, overrides, expected_field):
    content = json.dumps(BUILDERS_BY_PATH[path](**overrides))

    response = account.request("PUT", path, content=content)

    assert (response.status_code, get_error_fields(response)) == (422, [expected_field])


def test_invalid_path_id_gets_422(account):
    assert get_error_fields(account.request("PUT", "/entries/1", json=build_entry())) == ["id"]


def test_malformed_json_gets_422(account):
    response = account.request("PUT", ENTRY_PATH, content='{"note":')

    assert (response.status_code, get_error_fields(response)) == (422, ["request"])


@pytest.mark.parametrize("content", [b'{"note": "\xff"}', b"[" * 100_000], ids=["bytes", "depth"])
def test_undecodable_body_gets_a_client_error(account, content):
    assert account.request("PUT", ENTRY_PATH, content=content).status_code in {400, 422}


def test_error_does_not_echo_the_credentials(client):
    response = post_register(client, email="¤@§.com", password="¶" * 5)

    assert get_error_fields(response) == ["email", "password"]
    assert response.text.isascii()


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
def test_error_does_not_echo_record_values(account, path):
    body = dict.fromkeys(BUILDERS_BY_PATH[path](), "§") | {"fieldUpdatedAt": {"§": "§"}}

    response = account.request("PUT", path, json=body)

    assert response.status_code == 422
    assert response.text.isascii()


@pytest.mark.parametrize(("byte_count", "expected_status"), [(2**20, 200), (2**20 + 1, 413)])
def test_body_is_limited_to_one_megabyte(account, byte_count, expected_status):
    content = json.dumps(build_entry()).ljust(byte_count)

    assert account.request("PUT", ENTRY_PATH, content=content).status_code == expected_status


def test_chunked_body_over_the_limit_gets_413(start_server):
    _, client = start_server()

    response = client.post("/auth/login", content=(b" " * 1024 for _ in range(1025)))

    assert response.status_code == 413


def test_unknown_route_gets_the_standard_error_body(client):
    assert client.get("/unknown").json() == {"message": "Not Found", "fieldErrors": []}
