"""Sync requests that are expected to succeed."""


def push_changes(account, since_revision=0, **changes):
    response = account.client.put(
        "/sync", json={"sinceRevision": since_revision, "changes": changes}
    )
    assert response.status_code == 200, response.text
    return response.json


def pull_page(account, since_revision=0):
    response = account.client.get("/sync", query_string={"sinceRevision": since_revision})
    assert response.status_code == 200, response.text
    return response.json


def pull_pages(account, since_revision=0):
    pages = [pull_page(account, since_revision)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(account, pages[-1]["revision"]))
    return pages


def pull_records(account, collection_name, since_revision=0):
    pages = pull_pages(account, since_revision)
    return [record for page in pages for record in page["changes"][collection_name]]
