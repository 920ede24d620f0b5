"""One environment of the App Store Server API, as Apple documents it."""

import time

import jwt
from flask import Flask, request

from tests.accounts import DELETED_ACCOUNT_ID

BUNDLE_ID = "app.threepot.mobile"
APP_APPLE_ID = 1234567890
ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"
KEY_ID = "2X9R4HXF34"
ORIGINAL_TRANSACTION_ID = "2000000000000001"


def get_epoch_milliseconds(days_from_now=0):
    return int((time.time() + days_from_now * 86400) * 1000)


def create_error_response(error_code):
    """The first three digits of an error code are its HTTP status."""
    return {"errorCode": error_code, "errorMessage": "The request failed."}, error_code // 10000


class FakeAppStore:
    def __init__(self, environment, signing_chain, api_public_key):
        self.environment = environment
        self.signing_chain = signing_chain
        self.api_key = jwt.Key.load(api_public_key, "ES256")
        # The subscriptions of one customer, by originalTransactionId.
        self.last_transactions = {}
        self.transaction_ids = set()
        # Called first; a response that it returns replaces the normal one.
        self.intercept_request = lambda: None
        self.app = Flask(__name__)
        self.app.before_request(lambda: self.intercept_request())
        self.app.get("/inApps/v1/subscriptions/<transaction_id>")(self.get_statuses)

    def save_subscription(self, status=1, renewal_fields=None, **transaction_fields):
        shared_fields = {"environment": self.environment, "signedDate": get_epoch_milliseconds()}
        transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "transactionId": ORIGINAL_TRANSACTION_ID,
            "webOrderLineItemId": "3000000000000001",
            "bundleId": BUNDLE_ID,
            "productId": "threepot.home.monthly",
            "type": "Auto-Renewable Subscription",
            "appAccountToken": str(DELETED_ACCOUNT_ID),
            "inAppOwnershipType": "PURCHASED",
            "purchaseDate": get_epoch_milliseconds(),
            "expiresDate": get_epoch_milliseconds(days_from_now=30),
            **transaction_fields,
        }
        original_id = transaction["originalTransactionId"]
        renewal = {
            "originalTransactionId": original_id,
            "autoRenewStatus": 1,
            "autoRenewProductId": transaction["productId"],
            **(renewal_fields or {}),
        }
        self.transaction_ids |= {original_id, transaction["transactionId"]}
        self.last_transactions[original_id] = {
            "originalTransactionId": original_id,
            "status": status,
            "signedTransactionInfo": self.signing_chain.sign_payload(shared_fields | transaction),
            "signedRenewalInfo": self.signing_chain.sign_payload(shared_fields | renewal),
        }

    def is_authorized(self):
        try:
            token = jwt.decode_complete(
                request.authorization.token,
                self.api_key,
                audience="appstoreconnect-v1",
                issuer=ISSUER_ID,
            )
        except jwt.InvalidTokenError:
            return False
        return (token["header"]["kid"], token["payload"]["bid"]) == (KEY_ID, BUNDLE_ID)

    def get_statuses(self, transaction_id):
        if not self.is_authorized():
            return "Unauthenticated", 401
        if transaction_id not in self.transaction_ids:
            return create_error_response(4040010)
        return {
            "environment": self.environment,
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_APPLE_ID,
            "data": [
                {"subscriptionGroupIdentifier": str(index), "lastTransactions": [item]}
                for index, item in enumerate(self.last_transactions.values())
            ],
        }
