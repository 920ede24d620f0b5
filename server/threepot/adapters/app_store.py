"""`PurchaseVerifier` over the App Store Server API."""

from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import ValidationError

from threepot.adapters.app_store_responses import (
    AppStoreSubscription,
    convert_subscription,
    select_subscription,
)
from threepot.adapters.store_settings import AppStoreSettings
from threepot.ports.purchase_verifier import (
    InvalidPurchaseError,
    StoreError,
    SubscriptionGoneError,
    SubscriptionState,
)
from threepot.schemas.errors import describe_validation_error

# With a generation's 50 s, this stays within the app's 60 s request timeout.
TIMEOUT_SECONDS = 8


class AppStoreEnvironment:
    """The API client and the signature verifier of production or of the sandbox."""

    def __init__(self, settings: AppStoreSettings, environment: Environment) -> None:
        self.client = AppStoreServerAPIClient(
            signing_key=settings.app_store_private_key_file.read_bytes(),
            key_id=settings.app_store_key_id,
            issuer_id=settings.app_store_issuer_id,
            bundle_id=settings.app_store_bundle_id,
            environment=environment,
        )
        self.verifier = SignedDataVerifier(
            root_certificates=[settings.app_store_root_certificate_file.read_bytes()],
            # The payloads come directly from Apple over TLS, so OCSP would only add failures.
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.app_store_bundle_id,
            app_apple_id=settings.app_store_app_apple_id,
        )

    def fetch_subscriptions(self, transaction_id: str) -> list[AppStoreSubscription]:
        groups = self.client.get_all_subscription_statuses(transaction_id).data or []
        return [self.verify_item(item) for group in groups for item in group.lastTransactions or []]

    def verify_item(self, item: LastTransactionsItem) -> AppStoreSubscription:
        transaction = self.verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        renewal = self.verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        return AppStoreSubscription.model_validate(
            {"status": item.status, "transaction": transaction, "renewal": renewal}
        )


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self.production = AppStoreEnvironment(settings, Environment.PRODUCTION)
        self.sandbox = AppStoreEnvironment(settings, Environment.SANDBOX)

    def fetch_subscription(self, transaction_id: str) -> SubscriptionState:
        # The library puts the id into the URL path without escaping it.
        if not transaction_id.isdecimal():
            raise InvalidPurchaseError("An App Store transactionId must be numeric")
        # The library's own timeout is fixed at 30 s for each request.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(self.fetch_from_either_environment, transaction_id)
        executor.shutdown(wait=False)
        try:
            subscriptions = future.result(TIMEOUT_SECONDS)
        except APIException as error:
            raise convert_api_exception(error) from error
        except VerificationException as error:
            raise convert_verification_exception(error) from error
        except ValidationError as error:
            raise StoreError(f"App Store response: {describe_validation_error(error)}") from error
        except (requests.RequestException, TimeoutError) as error:
            raise StoreError(f"App Store request failed: {type(error).__name__}") from error
        return convert_subscription(select_subscription(subscriptions, transaction_id))

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing: on the App Store, the app finishes the transaction."""

    def fetch_from_either_environment(self, transaction_id: str) -> list[AppStoreSubscription]:
        """TestFlight and App Review purchases exist only in the sandbox."""
        try:
            return self.production.fetch_subscriptions(transaction_id)
        except APIException as error:
            # Production answers 401 until the app's first release.
            is_unauthorized = error.http_status_code == HTTPStatus.UNAUTHORIZED
            if not is_unauthorized and error.api_error is not APIError.TRANSACTION_ID_NOT_FOUND:
                raise
        return self.sandbox.fetch_subscriptions(transaction_id)


def convert_api_exception(error: APIException) -> StoreError:
    """TRANSACTION_ID_NOT_FOUND stays temporary, because it also occurs just after a purchase."""
    message = f"App Store returned HTTP {error.http_status_code}, errorCode {error.raw_api_error}"
    if error.api_error is APIError.INVALID_TRANSACTION_ID:
        return InvalidPurchaseError(message)
    if error.api_error is APIError.ACCOUNT_NOT_FOUND:
        return SubscriptionGoneError(message)
    return StoreError(message)


def convert_verification_exception(error: VerificationException) -> StoreError:
    """A failed signature check stays temporary, because an outdated root certificate causes it."""
    message = f"App Store payload verification failed with status {error.status.name}"
    if error.status is VerificationStatus.INVALID_APP_IDENTIFIER:
        return InvalidPurchaseError(message)
    return StoreError(message)
