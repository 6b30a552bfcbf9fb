import pytest

from tests.support import (
    DOSE_PATH,
    ENTRY_PATH,
    EPOCH,
    LATER,
    PACK_PATH,
    build_dose,
    build_entry,
    build_pack,
    build_profile,
    get_error_fields,
    register_account,
)

EMPTY_PAGE = {"profile": None, "packs": [], "doses": [], "entries": [], "hasMore": False}


@pytest.fixture
def paged_account(create_client):
    return register_account(create_client(changes_page_size=2))


def test_new_account_has_only_the_default_profile(account):
    assert account.get_changes() == {
        **EMPTY_PAGE,
        "cursor": 0,
        "profile": {
            "homeTimeZone": "UTC",
            "travelMode": "local",
            "enabledConditions": [],
            "updatedAt": EPOCH,
            "fieldUpdatedAt": {},
        },
    }


def test_feed_returns_the_records_that_put_returned(account):
    expected = {
        "profile": account.put_record("/profile", build_profile()),
        "doses": [account.put_record(DOSE_PATH, build_dose())],
        "packs": [account.put_record(PACK_PATH, build_pack())],
        "entries": [account.put_record(ENTRY_PATH, build_entry())],
    }

    assert account.get_changes().items() >= expected.items()


def test_current_cursor_returns_an_empty_page(account):
    account.put_every_record_type()
    cursor = account.get_changes()["cursor"]

    assert account.get_changes(cursor) == {**EMPTY_PAGE, "cursor": cursor}


def test_edited_record_is_returned_again(account):
    account.put_every_record_type()
    cursor = account.get_changes()["cursor"]

    entry = account.put_record(ENTRY_PATH, build_entry(updatedAt=LATER))

    assert account.get_changes(cursor) == {**EMPTY_PAGE, "entries": [entry], "cursor": cursor + 1}


def test_edited_profile_is_returned_again(account):
    account.put_every_record_type()
    cursor = account.get_changes()["cursor"]

    profile = account.put_record("/profile", build_profile(updatedAt=LATER))

    assert account.get_changes(cursor)["profile"] == profile


def test_losing_write_does_not_advance_the_cursor(account):
    account.put_record(ENTRY_PATH, build_entry(updatedAt=LATER))
    cursor = account.get_changes()["cursor"]

    account.put_record(ENTRY_PATH, build_entry(note="stale"))

    assert account.get_changes()["cursor"] == cursor


def test_pages_split_records_of_all_types_in_write_order(paged_account):
    first_entry = paged_account.create_entry()
    dose = paged_account.put_record(DOSE_PATH, build_dose())
    second_entry = paged_account.create_entry()
    pack = paged_account.put_record(PACK_PATH, build_pack())

    first_page = paged_account.get_changes()
    second_page = paged_account.get_changes(first_page["cursor"])

    assert [
        (page["entries"], page["doses"], page["packs"], page["hasMore"])
        for page in (first_page, second_page)
    ] == [([first_entry], [dose], [], True), ([second_entry], [], [pack], False)]


def test_first_page_has_the_profile_even_when_it_changed_last(paged_account):
    for _ in range(3):
        paged_account.create_entry()
    profile = paged_account.put_record("/profile", build_profile())

    assert paged_account.get_changes()["profile"] == profile


def test_cursor_above_32_bits_works(account, database):
    database.execute("UPDATE users SET change_sequence = %s", [2**40])

    entry = account.create_entry()

    assert account.get_changes(2**40) == {**EMPTY_PAGE, "entries": [entry], "cursor": 2**40 + 1}


@pytest.mark.parametrize("since", ["-1", "1.5", "abc", str(2**63)])
def test_invalid_cursor_is_rejected(account, since):
    assert get_error_fields(account.request("GET", f"/changes?since={since}")) == ["since"]
