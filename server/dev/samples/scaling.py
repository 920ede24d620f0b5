"""Adapts a sample's amounts and cost to the requested servings, language and currency."""

from fractions import Fraction

from dev.samples.data_files import read_data_file
from threepot.schemas.locale import Language

SAMPLE_SERVING_COUNT = 2
QUARTER = Fraction(1, 4)
QUARTER_SYMBOLS = ["", "¼", "½", "¾"]
ROUNDING_STEP_BY_UNIT = {"g": 5, "ml": 5, "clove": 1, "pinch": 1, "slice": 1}
UNIT_TEMPLATES: dict[str, dict[str, list[str]]] = read_data_file("units.toml")
RATES_PER_USD: dict[str, float] = read_data_file("exchange_rates.toml")


def scale_amount(amount: str, serving_count: int, language: Language) -> str:
    """Scale an amount such as "1/2 tsp", or a count such as "3", to a measurable quantity."""
    number, _, unit = amount.partition(" ")
    step = ROUNDING_STEP_BY_UNIT.get(unit, QUARTER)
    step_count = round(Fraction(number) * serving_count / SAMPLE_SERVING_COUNT / step)
    quantity = Fraction(max(step_count, 1) * step)
    if not unit:
        return format_quantity(quantity)
    singular, plural = UNIT_TEMPLATES[language][unit]
    return (plural if quantity > 1 else singular).format(format_quantity(quantity))


def format_quantity(quantity: Fraction) -> str:
    whole_part, fractional_part = divmod(quantity, 1)
    return f"{whole_part or ''}{QUARTER_SYMBOLS[fractional_part // QUARTER]}"


def scale_cost(cost_zar: int, serving_count: int, currency: str) -> float:
    """Return major units, to two significant digits. A withdrawn currency counts as US dollars."""
    cost_usd = cost_zar / RATES_PER_USD["ZAR"] * serving_count / SAMPLE_SERVING_COUNT
    return float(f"{cost_usd * RATES_PER_USD.get(currency, 1):.2g}")
