def test_unknown_path_returns_not_found_code(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_unsupported_method_keeps_allow_header(anonymous_client):
    response = anonymous_client.post("/health")

    assert "GET" in response.headers["Allow"]


def test_unhandled_exception_returns_internal_error_without_details(app):
    @app.route("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = app.test_client().get("/failure")

    assert response.json["code"] == "internal_error"
    assert "private detail" not in response.text
