from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support import (
    EMPTY_ENTRY_FIELDS,
    LATER,
    Account,
    build_dose,
    build_entry,
    register_account,
    run_concurrently,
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


def test_concurrent_edits_of_different_fields_all_survive(account):
    path = f"/entries/{uuid4()}"
    edits = [build_entry(fieldUpdatedAt={name: LATER}) for name in EMPTY_ENTRY_FIELDS]

    run_concurrently(lambda edit: account.put_record(path, edit), edits)

    [entry] = account.get_changes()["entries"]
    assert entry.items() >= build_entry().items()
