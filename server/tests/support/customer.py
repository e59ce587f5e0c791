from datetime import UTC, datetime, timedelta

from tests.support.api_user import ApiUser, read_json


def add_days(day_count):
    """Return the time `day_count` days from now, at the precision that the stores keep."""
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=day_count)


class Customer(ApiUser):
    """A user without a subscription, who buys from the stub `store`."""

    def __init__(self, client, store):
        super().__init__(client, subscription_status=None)
        self.store = store
        self.account_id = read_json(self.get("/account"))["id"]

    def create_purchase(self, **fields):
        return self.store.create_purchase(**{"account_id": self.account_id} | fields)

    def sync_token(self, purchase_token):
        return self.post("/subscriptions/sync", json={"store": self.store.store, "purchaseToken": purchase_token})

    def sync_purchase(self, purchase):
        return self.sync_token(self.store.build_token(purchase))

    def subscribe(self, **fields):
        purchase = self.create_purchase(**fields)
        read_json(self.sync_purchase(purchase))
        return purchase

    def get_subscription(self):
        return read_json(self.get("/account"))["subscription"]

    def get_state(self):
        subscription = self.get_subscription()
        return subscription and (subscription["status"], subscription["isEntitled"])

    def get_period_end(self):
        return datetime.fromisoformat(self.get_subscription()["currentPeriodEnd"])

    def post_design(self):
        return self.post("/designs", json=self.build_request())
