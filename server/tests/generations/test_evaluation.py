from dataclasses import replace

import pytest

from tests.fakes.recipe_generator import build_ingredient, build_selection
from tests.generations.client import raise_model_error
from threepot.schemas.locale import Language
from threepot.services.evaluation import evaluate_case
from threepot.services.evaluation_cases import build_case
from threepot.services.evaluation_summary import summarize_results

LOCALE = (Language.ENGLISH, "ZA", "ZAR")


def run_command(app):
    return app.test_cli_runner().invoke(args=["evaluate-model"], catch_exceptions=False).output


def summarize_cases(generator, *cases):
    return summarize_results([evaluate_case(generator, case) for case in cases])


def test_command_evaluates_configured_generator(app):
    assert "Valid generations: 100% (10 of 10)" in run_command(app)


@pytest.mark.parametrize(
    "expected_line",
    [
        "The model server returned HTTP 500",
        "Valid generations: 0% (0 of 10)",
        "Latency of valid generations: no data",
    ],
)
def test_command_reports_model_that_always_fails(app, recipe_generator, expected_line):
    recipe_generator.on_select = raise_model_error

    assert expected_line in run_command(app)


def test_valid_share_applies_recipe_validation(recipe_generator):
    recipe_generator.recipe_fields["filling"] = {"allergens": ["milk"]}
    cases = [build_case(LOCALE, ["rice"], allergens=[allergen]) for allergen in ["milk", "soy"]]

    assert summarize_cases(recipe_generator, *cases)["Valid generations"] == "50% (1 of 2)"


def test_skip_compliance_counts_first_selection_of_cases_with_skips(recipe_generator):
    recipe_generator.selections.insert(0, build_selection(filling=("Beef Stew", 90)))
    cases = [
        build_case(LOCALE, ["beef"], skipped_keys=keys) for keys in [["beef stew"], ["pho"], []]
    ]

    summary = summarize_cases(recipe_generator, *cases)

    assert summary["First selections with no skipped dish"] == "50% (1 of 2)"


def test_pantry_use_ignores_staples(recipe_generator):
    ingredients = [build_ingredient(name) for name in ["chicken", "Salt", "oil", "water"]]
    recipe_generator.recipe_fields["quickest"] = {"ingredients": ingredients}

    summary = summarize_cases(recipe_generator, build_case(LOCALE, ["chicken"]))

    assert summary["Ingredients from the pantry, staples aside"] == "60% (3 of 5)"


def test_no_shopping_share_requires_one_dish_with_every_ingredient(recipe_generator):
    recipe_generator.recipe_fields["quickest"] = {"ingredients": [build_ingredient("eggs")]}
    cases = [build_case(LOCALE, [name]) for name in ["eggs", "chicken"]]

    summary = summarize_cases(recipe_generator, *cases)

    assert summary["Generations with a no-shopping dish"] == "50% (1 of 2)"


def test_recent_dish_share_counts_cases_with_cooked_or_offered_dishes(recipe_generator):
    histories = [
        {"cooked_keys": ["arancini"]},
        {"offered_keys": ["arancini"]},
        {"cooked_keys": ["pho"]},
        {},
    ]
    cases = [build_case(LOCALE, ["rice"], **history) for history in histories]

    summary = summarize_cases(recipe_generator, *cases)

    assert summary["Generations with no recent dish"] == "33% (1 of 3)"


def test_latency_has_median_and_maximum(recipe_generator):
    result = evaluate_case(recipe_generator, build_case(LOCALE, ["rice"]))
    results = [replace(result, duration_seconds=seconds) for seconds in [9, 30, 12]]

    summary = summarize_results(results)

    assert summary["Latency of valid generations"] == "median 12.0 s, maximum 30.0 s"
