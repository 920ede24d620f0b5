import click
from flask import Response

from threepot.dependencies import get_services
from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.schemas.generations import GenerationRequest, GenerationResponse
from threepot.services.evaluation import evaluate_case
from threepot.services.evaluation_cases import EVALUATION_CASES
from threepot.services.evaluation_summary import summarize_results
from threepot.services.generations import run_generation

blueprint = create_blueprint("generations")
blueprint.cli_group = None


@blueprint.post("/generations", responses={200: GenerationResponse})
def create_generation(body: GenerationRequest) -> Response:
    """Generate three recipes from a pantry. Only a success counts against the quota."""
    return create_json_response(run_generation(get_user_id(), body))


@blueprint.cli.command("evaluate-model")
def evaluate_model() -> None:
    """Measure the configured recipe model. Each case makes up to five billed model calls."""
    results = []
    for name, context in EVALUATION_CASES.items():
        result = evaluate_case(get_services().recipe_generator, context)
        outcome = result.error_message or "; ".join(idea.recipe.title for idea in result.ideas)
        click.echo(f"{name} ({result.duration_seconds:.1f} s): {outcome}")
        results.append(result)
    click.echo()
    for label, figure in summarize_results(results).items():
        click.echo(f"{label}: {figure}")
