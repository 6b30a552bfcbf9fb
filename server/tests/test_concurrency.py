from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support import (
    EMPTY_ENTRY_FIELDS,
    ENTRY_PATH,
    LATER,
    Account,
    build_dose,
    build_entry,
    register_account,
    run_concurrently,
    wait_until,
)

WRITER_COUNT = 8
RECORDS_PER_WRITER = 12


def write_records(account):
    """Create entries and doses, edit each once, and return the final versions."""
    records = []
    for _ in range(RECORDS_PER_WRITER // 2):
        for collection, build_record in (("entries", build_entry), ("doses", build_dose)):
            path = f"/{collection}/{uuid4()}"
            account.put_record(path, build_record())
            records.append(account.put_record(path, build_record(updatedAt=LATER)))
    return records


def test_paging_reader_skips_no_change_of_concurrent_writers(start_server):
    clients = [start_server(CHANGES_PAGE_SIZE="5")[1] for _ in range(2)]
    reader = register_account(clients[0])
    writers = [Account(clients[index % 2], reader.token) for index in range(WRITER_COUNT)]
    received_records = {}
    cursor = 0

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(write_records, writer) for writer in writers]
        is_complete = False
        while not is_complete:
            were_writers_done = all(future.done() for future in futures)
            page = reader.get_changes(cursor)
            received_records |= {item["id"]: item for item in page["entries"] + page["doses"]}
            cursor = page["cursor"]
            is_complete = were_writers_done and not page["hasMore"]

    assert received_records == {item["id"]: item for future in futures for item in future.result()}


def count_blocked_connections(database):
    database.execute("SELECT pg_stat_clear_snapshot()")
    query = (
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    return database.execute(query).fetchone()[0]


def test_cursor_does_not_pass_a_write_that_commits_late(account, database):
    account.put_record(ENTRY_PATH, build_entry())

    with ThreadPoolExecutor(2) as executor, database.transaction():
        # The row lock delays the first write after it has reserved its change sequence.
        database.execute("SELECT FROM entries FOR UPDATE")
        delayed_write = executor.submit(
            account.put_record, ENTRY_PATH, build_entry(updatedAt=LATER)
        )
        wait_until(lambda: count_blocked_connections(database) == 1)
        next_write = executor.submit(account.create_entry)
        wait_until(lambda: next_write.done() or count_blocked_connections(database) == 2)
        cursor = account.get_changes()["cursor"]

    assert delayed_write.result() in account.get_changes(cursor)["entries"]


def test_concurrent_edits_of_different_fields_all_survive(account):
    edits = [build_entry(fieldUpdatedAt={name: LATER}) for name in EMPTY_ENTRY_FIELDS]

    run_concurrently(lambda edit: account.put_record(ENTRY_PATH, edit), edits)

    [entry] = account.get_changes()["entries"]
    assert entry.items() >= build_entry(updatedAt=LATER).items()
