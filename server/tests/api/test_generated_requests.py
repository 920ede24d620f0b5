"""Valid and invalid requests that Schemathesis derives from openapi.json, sent in process."""

import hypothesis
import schemathesis
from sqlalchemy import update

from dev.deployment.processes import SERVER_DIRECTORY
from threepot.extensions import db
from threepot.models.users import UserRow


def load_schema():
    """Narrow the country and currency patterns, since random letters rarely pass validation."""
    text = (SERVER_DIRECTORY / "openapi.json").read_text("utf-8")
    text = text.replace("^[A-Z]{2}$", "^(ZA|JP|KW)$").replace("^[A-Z]{3}$", "^(ZAR|JPY|KWD)$")
    return schemathesis.openapi.from_file(text, config=schemathesis.Config(seed=1))


def reset_quota(app):
    """Let every generated pantry reach the database, not only the first three."""
    with app.app_context():
        db.session.execute(update(UserRow).values(free_used=0))
        db.session.commit()


@load_schema().parametrize()
@hypothesis.settings(
    max_examples=25,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_does_not_return_500(app, account, case):
    reset_quota(app)

    response = case.call(app=app, headers={"Authorization": f"Bearer {account.token}"})

    assert response.status_code != 500
