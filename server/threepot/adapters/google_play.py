"""`PurchaseVerifier` over the Google Play Developer API."""

import time
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import quote

import jwt
import requests
from pydantic import AliasPath, Field, ValidationError

from threepot.adapters.google_play_responses import SubscriptionPurchase, convert_purchase
from threepot.adapters.store_products import PLAN_BY_PRODUCT_ID
from threepot.adapters.store_settings import GooglePlaySettings, ServiceAccount
from threepot.ports.purchase_verifier import (
    InvalidPurchaseError,
    StoreError,
    SubscriptionGoneError,
    SubscriptionState,
)
from threepot.schemas.base import Schema
from threepot.schemas.errors import describe_validation_error

API_BASE_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_EXPIRY_MARGIN_SECONDS = 60
TIMEOUT_SECONDS = 4
# Any other reason, such as applicationNotFound, can be the fault of the server's settings.
INVALID_TOKEN_REASONS = {"invalid", "notFound", "purchaseTokenMismatch", "purchaseTokenNotFound"}
PRODUCT_ID_BY_PLAN = {plan: product_id for product_id, plan in PLAN_BY_PRODUCT_ID.items()}

SchemaT = TypeVar("SchemaT", bound=Schema)


class TokenResponse(Schema):
    access_token: str
    expires_in: int


class ApiErrorResponse(Schema):
    reason: str | None = Field(
        default=None, validation_alias=AliasPath("error", "errors", 0, "reason")
    )


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings, base_url: str = API_BASE_URL) -> None:
        package_name = settings.google_play_package_name
        self.purchases_url = f"{base_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self.service_account = ServiceAccount.model_validate_json(
            settings.google_play_service_account_file.read_bytes()
        )
        self.signing_key = jwt.Key.load(self.service_account.private_key, "RS256")
        self.access_token = ""
        self.access_token_expiry = 0

    def fetch_subscription(self, transaction_id: str) -> SubscriptionState:
        response = self.call_api("GET", f"subscriptionsv2/tokens/{quote(transaction_id, safe='')}")
        return convert_purchase(transaction_id, parse_response(response, SubscriptionPurchase))

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        product_id, token = PRODUCT_ID_BY_PLAN[state.plan], quote(state.store_key, safe="")
        self.call_api("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge")

    def call_api(self, method: str, path: str) -> requests.Response:
        if time.time() >= self.access_token_expiry:
            self.refresh_access_token()
        headers = {"Authorization": f"Bearer {self.access_token}"}
        response = send_request(method, f"{self.purchases_url}/{path}", headers=headers)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self.access_token_expiry = 0
        if not response.ok:
            raise convert_error_response(response)
        return response

    def refresh_access_token(self) -> None:
        issued_at = int(time.time())
        claims = {
            "iss": self.service_account.client_email,
            "scope": API_SCOPE,
            "aud": self.service_account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {"grant_type": JWT_GRANT_TYPE, "assertion": jwt.encode(claims, self.signing_key)}
        response = send_request("POST", self.service_account.token_uri, form=form)
        if not response.ok:
            raise StoreError(f"Google token exchange returned HTTP {response.status_code}")
        token = parse_response(response, TokenResponse)
        self.access_token = token.access_token
        self.access_token_expiry = issued_at + token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS


def send_request(
    method: str, url: str, headers: dict[str, str] | None = None, form: dict[str, str] | None = None
) -> requests.Response:
    try:
        return requests.request(method, url, headers=headers, data=form, timeout=TIMEOUT_SECONDS)
    except requests.RequestException as error:
        # The exception's own message contains the URL, and so the purchase token.
        raise StoreError(f"Google Play request failed: {type(error).__name__}") from None


def parse_response(response: requests.Response, schema: type[SchemaT]) -> SchemaT:
    try:
        return schema.model_validate_json(response.content)
    except ValidationError as error:
        details = describe_validation_error(error)
        raise StoreError(f"Google Play HTTP {response.status_code} response: {details}") from error


def convert_error_response(response: requests.Response) -> StoreError:
    reason = parse_response(response, ApiErrorResponse).reason
    message = f"Google Play returned HTTP {response.status_code}, reason {reason}"
    if response.status_code == HTTPStatus.GONE:
        return SubscriptionGoneError(message)
    is_rejected = response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND)
    if is_rejected and reason in INVALID_TOKEN_REASONS:
        return InvalidPurchaseError(message)
    return StoreError(message)
