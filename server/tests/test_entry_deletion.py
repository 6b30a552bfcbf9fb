from datetime import UTC, datetime

from tests.support import (
    EARLIER,
    EMPTY_ENTRY_FIELDS,
    ENTRY_PATH,
    EPOCH,
    LATER,
    LATEST,
    RECORD_ID,
    build_entry,
    get_error_fields,
)


def delete_entry(account, **parameters):
    return account.request("DELETE", ENTRY_PATH, params=parameters)


def test_delete_returns_the_tombstone(account):
    account.put_record(ENTRY_PATH, build_entry())

    assert delete_entry(account, updatedAt=LATER).json() == {
        **EMPTY_ENTRY_FIELDS,
        "id": RECORD_ID,
        "date": "2027-02-01",
        "updatedAt": LATER,
        "fieldUpdatedAt": dict.fromkeys(EMPTY_ENTRY_FIELDS, LATER),
    }


def test_tombstone_reaches_the_change_feed(account):
    account.put_record(ENTRY_PATH, build_entry())
    cursor = account.get_changes()["cursor"]

    tombstone = delete_entry(account, updatedAt=LATER).json()

    assert account.get_changes(cursor)["entries"] == [tombstone]


def test_field_edited_after_the_delete_survives(account):
    account.put_record(ENTRY_PATH, build_entry(fieldUpdatedAt={"flow": EARLIER, "note": LATEST}))

    entry = delete_entry(account, updatedAt=LATER).json()

    assert (entry["flow"], entry["note"]) == (None, "Slept badly")


def test_delete_with_date_overrides_an_earlier_edit_that_arrives_later(account):
    delete_entry(account, updatedAt=LATER, date="2027-02-01")

    assert account.put_record(ENTRY_PATH, build_entry()).items() >= EMPTY_ENTRY_FIELDS.items()


def test_delete_of_an_unknown_id_without_date_gets_404(account):
    assert delete_entry(account, updatedAt=LATER).status_code == 404


def test_delete_without_updated_at_uses_the_servers_time(account):
    account.put_record(ENTRY_PATH, build_entry(updatedAt=EPOCH))
    start_time = datetime.now(UTC).replace(microsecond=0)

    updated_at = datetime.fromisoformat(delete_entry(account).json()["updatedAt"])

    assert start_time <= updated_at <= datetime.now(UTC)


def test_delete_names_its_invalid_parameters(account):
    response = delete_entry(account, updatedAt="yesterday", date="2027-02-30")

    assert get_error_fields(response) == ["updatedAt", "date"]


def test_delete_without_updated_at_clears_an_entry_from_a_clock_that_is_ahead(account):
    account.put_record(ENTRY_PATH, build_entry(updatedAt="2999-12-31T23:59:59.999Z"))

    assert delete_entry(account).json().items() >= EMPTY_ENTRY_FIELDS.items()


def test_delete_with_updated_at_in_the_body_keeps_a_later_edit(account):
    entry = account.put_record(ENTRY_PATH, build_entry(updatedAt="2020-01-01T00:00:00Z"))

    assert account.request("DELETE", ENTRY_PATH, json={"updatedAt": EPOCH}).json() == entry
