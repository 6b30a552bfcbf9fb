import json
from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.support import LATER, RECORD_ID, build_entry


def build_entries(entry_count):
    return [build_entry(id=str(uuid4())) for _ in range(entry_count)]


def post_batch(account, entries):
    response = account.request("POST", "/entries/batch", json={"entries": entries})
    return response.raise_for_status().json()["results"]


def test_batch_stores_every_entry_and_returns_results_in_order(account):
    entries = build_entries(3)

    results = post_batch(account, entries)

    assert results == [
        {"id": entry["id"], "status": 200, "entry": stored, "error": None}
        for entry, stored in zip(entries, account.get_changes()["entries"], strict=True)
    ]


def test_invalid_entry_does_not_fail_the_others(account):
    entries = build_entries(3)
    entries[1]["flow"] = "unknown"

    results = post_batch(account, entries)

    assert [result["status"] for result in results] == [200, 422, 200]
    assert len(account.get_changes()["entries"]) == 2


def test_result_of_an_invalid_entry_names_its_id_and_field(account):
    [result] = post_batch(account, [build_entry(id=RECORD_ID, note="x" * 2001)])

    assert (result["id"], result["entry"]) == (RECORD_ID, None)
    assert [error["field"] for error in result["error"]["fieldErrors"]] == ["note"]


@pytest.mark.parametrize("entry", [build_entry(), build_entry(id="not-a-uuid"), None, "text"])
def test_entry_without_a_valid_id_gets_a_null_id(account, entry):
    [result] = post_batch(account, [entry])

    assert (result["id"], result["status"]) == (None, 422)


def test_entries_with_the_same_id_merge_in_order(account):
    first = build_entry(id=RECORD_ID, note="first", fieldUpdatedAt={"note": LATER})
    second = build_entry(id=RECORD_ID, flow="heavy", fieldUpdatedAt={"flow": LATER})

    post_batch(account, [first, second])

    [stored] = account.get_changes()["entries"]
    assert (stored["note"], stored["flow"]) == ("first", "heavy")


def test_partly_repeated_batch_publishes_only_the_new_entries(account):
    entries = build_entries(3)
    post_batch(account, entries[:2])
    cursor = account.get_changes()["cursor"]

    post_batch(account, entries)

    assert [entry["id"] for entry in account.get_changes(cursor)["entries"]] == [entries[2]["id"]]


def test_empty_batch_returns_no_results(account):
    assert post_batch(account, []) == []


@pytest.mark.parametrize(("byte_count", "expected_status"), [(512_000, 200), (512_001, 413)])
def test_batch_is_limited_to_512000_bytes(account, byte_count, expected_status):
    content = json.dumps({"entries": build_entries(1)}).ljust(byte_count)

    assert account.request("POST", "/entries/batch", content=content).status_code == expected_status


def test_batch_runs_four_sql_statements(client, account):
    statements = []

    @event.listens_for(client.app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(executemany, **details):
        statements.append("executemany" if executemany else "execute")

    post_batch(account, build_entries(500))

    assert statements == ["execute"] * 4
