import json

from daypearl.export_openapi import OPENAPI_PATH, render_openapi_document


def test_exported_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text("utf-8")) == json.loads(render_openapi_document())


def test_every_declared_error_has_the_standard_body():
    paths = json.loads(render_openapi_document())["paths"]

    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in paths.values()
        for operation in operations.values()
        for status_code, response in operation["responses"].items()
        if int(status_code) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorResponse"}
