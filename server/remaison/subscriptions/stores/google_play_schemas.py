"""The fields that we read from the Google Play Developer API, which omits false and empty values."""

from pydantic import AwareDatetime

from remaison.schemas import Schema


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class OfferPhase(Schema):
    free_trial: dict[str, object] | None = None


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: OfferPhase = OfferPhase()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str = ""


class CanceledStateContext(Schema):
    replacement_cancellation: dict[str, object] | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str = ""
    line_items: tuple[LineItem, ...] = ()
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    canceled_state_context: CanceledStateContext = CanceledStateContext()


class VoidedItem(Schema):
    purchase_token: str
    order_id: str


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: tuple[VoidedItem, ...] = ()
    token_pagination: TokenPagination = TokenPagination()
