from dataclasses import replace

from threepot.ports.purchase_verifier import InvalidPurchaseError


class FakePurchaseVerifier:
    def __init__(self):
        # By transaction id: the `SubscriptionState` to return, or the exception to raise.
        self.results = {}
        self.request_count = 0
        # Called once, after the next result is read and before it is returned.
        self.before_next_response = None

    def fetch_subscription(self, transaction_id):
        self.request_count += 1
        result = self.results.get(transaction_id, InvalidPurchaseError("Unknown transactionId"))
        callback, self.before_next_response = self.before_next_response, None
        if callback:
            callback()
        if isinstance(result, Exception):
            raise result
        return result

    def acknowledge_purchase(self, state):
        self.results[state.store_key] = replace(state, needs_acknowledgement=False)
