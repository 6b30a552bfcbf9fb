from tests.support import (
    EMAIL,
    ENTRY_PATH,
    PASSWORD,
    build_entry,
    post_forgot,
    post_login,
    register_account,
)


def test_server_output_holds_no_health_data_email_or_token(start_server, database, tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("wb") as output:
        process, client = start_server(output)
    account = register_account(client)
    post_login(client)
    post_forgot(client)
    account.put_every_record_type()
    account.request("PUT", ENTRY_PATH, json=build_entry(flow="invalid"))
    account.request("DELETE", ENTRY_PATH, params={"date": "2027-02-01"})
    # An invalid stored value causes an unhandled error whose message quotes that value.
    database.execute("UPDATE entries SET flow = 'Slept badly'")
    account.request("GET", "/changes")
    process.terminate()
    process.wait()

    log = log_path.read_text()
    assert f"DELETE {ENTRY_PATH}" in log
    assert "Request failed with ValidationError" in log
    private_values = [
        EMAIL,
        PASSWORD,
        account.token,
        "Slept badly",
        "cramps",
        "2027-02-01T",
        "date=",
    ]
    assert [value for value in private_values if value in log] == []


def test_unhandled_error_gets_the_standard_error_body(account, database):
    account.create_entry()
    database.execute("UPDATE entries SET flow = 'invalid'")

    response = account.request("GET", "/changes")

    assert response.status_code == 500
    assert response.json() == {"message": "Internal server error", "fieldErrors": []}


def test_mail_failure_is_logged_without_the_email(client, account, mailer, caplog):
    def refuse_recipient(recipient, subject, body):
        raise OSError(f"Recipient refused: {recipient}")

    mailer.send_mail = refuse_recipient

    post_forgot(client)

    assert "Sending a reset code failed with OSError" in caplog.text
    assert EMAIL not in caplog.text
