import pytest

from dev.samples.scaling import scale_amount, scale_cost


@pytest.mark.parametrize(
    ("amount", "serving_count", "language", "expected_amount"),
    [
        ("4", 2, "en", "4"),
        ("1", 3, "en", "1½"),
        ("1/2 tsp", 1, "en", "¼ tsp"),
        ("1/4 tsp", 1, "en", "¼ tsp"),
        ("1 cup", 2, "en", "1 cup"),
        ("3/4 cup", 4, "en", "1½ cups"),
        ("3 clove", 1, "en", "2 cloves"),
        ("170 g", 12, "en", "1020 g"),
        ("1 tbsp", 4, "zu", "izipuni ezi-2"),
        ("300 g", 1, "ar", "150 غ"),
    ],
)
def test_amount_scales_to_measurable_quantity(amount, serving_count, language, expected_amount):
    assert scale_amount(amount, serving_count, language) == expected_amount


@pytest.mark.parametrize(
    ("serving_count", "currency", "expected_cost"),
    [(2, "ZAR", 86), (4, "ZAR", 170), (2, "USD", 4.8), (2, "JPY", 720), (2, "DEM", 4.8)],
)
def test_cost_is_scaled_and_converted(serving_count, currency, expected_cost):
    assert scale_cost(86, serving_count, currency) == expected_cost
