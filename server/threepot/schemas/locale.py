from enum import StrEnum
from typing import Annotated

from babel import Locale
from pydantic import AfterValidator, StringConstraints

ENGLISH_LOCALE = Locale("en")


class Language(StrEnum):
    """A recipe language, as a BCP 47 tag."""

    AFRIKAANS = "af"
    ENGLISH = "en"
    SOUTH_NDEBELE = "nr"
    NORTHERN_SOTHO = "nso"
    SWATI = "ss"
    SOUTHERN_SOTHO = "st"
    TSWANA = "tn"
    TSONGA = "ts"
    VENDA = "ve"
    XHOSA = "xh"
    ZULU = "zu"
    AMHARIC = "am"
    ARABIC = "ar"
    BULGARIAN = "bg"
    BENGALI = "bn"
    CZECH = "cs"
    DANISH = "da"
    GERMAN = "de"
    GREEK = "el"
    SPANISH = "es"
    PERSIAN = "fa"
    FINNISH = "fi"
    FILIPINO = "fil"
    FRENCH = "fr"
    GUJARATI = "gu"
    HAUSA = "ha"
    HEBREW = "he"
    HINDI = "hi"
    CROATIAN = "hr"
    HUNGARIAN = "hu"
    INDONESIAN = "id"
    IGBO = "ig"
    ITALIAN = "it"
    JAPANESE = "ja"
    KOREAN = "ko"
    MALAY = "ms"
    NORWEGIAN_BOKMAL = "nb"
    DUTCH = "nl"
    POLISH = "pl"
    PORTUGUESE = "pt"
    ROMANIAN = "ro"
    RUSSIAN = "ru"
    SHONA = "sn"
    SWEDISH = "sv"
    SWAHILI = "sw"
    TAMIL = "ta"
    TELUGU = "te"
    THAI = "th"
    TURKISH = "tr"
    UKRAINIAN = "uk"
    URDU = "ur"
    VIETNAMESE = "vi"
    YORUBA = "yo"
    SIMPLIFIED_CHINESE = "zh-Hans"
    TRADITIONAL_CHINESE = "zh-Hant"


def validate_country(code: str) -> str:
    if code not in ENGLISH_LOCALE.territories:
        raise ValueError(f"country must be an ISO 3166-1 alpha-2 code, got {code}")
    return code


def validate_currency(code: str) -> str:
    if code not in ENGLISH_LOCALE.currencies:
        raise ValueError(f"currency must be an ISO 4217 code, got {code}")
    return code


CountryCode = Annotated[
    str, StringConstraints(pattern="^[A-Z]{2}$"), AfterValidator(validate_country)
]
CurrencyCode = Annotated[
    str, StringConstraints(pattern="^[A-Z]{3}$"), AfterValidator(validate_currency)
]
