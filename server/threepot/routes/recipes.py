import click
from flask import Response

from threepot.routes.blueprints import create_blueprint, create_empty_response, get_user_id
from threepot.schemas.recipes import RecipePath, ReportRequest
from threepot.services.reports import load_reports, save_report

blueprint = create_blueprint("recipes")
blueprint.cli_group = None


@blueprint.post("/recipes/<id>/reports", responses={204: None})
def report_recipe(path: RecipePath, body: ReportRequest) -> Response:
    """Report one of the user's own recipes. A repeated report replaces the reason."""
    save_report(get_user_id(), path.id, body.reason)
    return create_empty_response()


@blueprint.cli.command("list-reports")
def list_reports() -> None:
    """Print each reported recipe as one line of JSON, newest first."""
    for report in load_reports():
        click.echo(report.model_dump_json())
