import { Emitter } from './emitter';
import type {
  PlayBillingFlowOptions,
  PlayBillingModule,
  PlayOffer,
  PlayPurchase,
  PlayPurchasesUpdate,
  StoreKitModule,
  StoreKitPurchaseResult,
} from '../../modules/store-billing/types';

export const HOME_PRODUCT_ID = 'threepot.home.monthly';
export const PRO_PRODUCT_ID = 'threepot.pro.monthly';

class FakeNativeModule<Event> extends Emitter<Event> {
  addListener(_eventName: string, listener: (event: Event) => void) {
    return { remove: this.subscribe(listener) };
  }

  sendEvent(event: Event) {
    this.emit(event);
  }
}

export class FakeStoreKit
  extends FakeNativeModule<{ transactionId: string }>
  implements StoreKitModule
{
  getProducts = jest.fn(async () => [
    { id: PRO_PRODUCT_ID, displayPrice: '£7.99' },
    { id: HOME_PRODUCT_ID, displayPrice: '£2.99' },
  ]);
  purchase = jest.fn(async (): Promise<StoreKitPurchaseResult> => ({ status: 'pending' }));
  syncTransactions = jest.fn(async (): Promise<'success' | 'userCancelled'> => 'success');
  getUnfinishedTransactionIds = jest.fn(async (): Promise<string[]> => []);
  getCurrentTransactionIds = jest.fn(async (): Promise<string[]> => []);
  finishTransaction = jest.fn(async () => {});
}

export function createPlayOffer(fields: Partial<PlayOffer> = {}): PlayOffer {
  return {
    productId: HOME_PRODUCT_ID,
    offerId: null,
    offerToken: 'home-offer',
    pricingPhases: [{ formattedPrice: '£2.99', billingPeriod: 'P1M' }],
    ...fields,
  };
}

export function createPlayPurchase(fields: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    purchaseToken: 'token',
    productIds: [HOME_PRODUCT_ID],
    purchaseState: 1,
    isAcknowledged: false,
    ...fields,
  };
}

export class FakePlayBilling
  extends FakeNativeModule<PlayPurchasesUpdate>
  implements PlayBillingModule
{
  offers = [
    createPlayOffer({
      productId: PRO_PRODUCT_ID,
      offerToken: 'pro-offer',
      pricingPhases: [{ formattedPrice: '£7.99', billingPeriod: 'P1M' }],
    }),
    createPlayOffer(),
  ];
  /** What the payment sheet reports when it closes. */
  flowResult: PlayPurchasesUpdate = { responseCode: 0, purchases: [createPlayPurchase()] };

  queryOffers = jest.fn(async (productIds: string[]) =>
    this.offers.filter((offer) => productIds.includes(offer.productId)),
  );
  queryPurchases = jest.fn(async (): Promise<PlayPurchase[]> => []);
  launchBillingFlow = jest.fn(async (_options: PlayBillingFlowOptions) => {
    this.sendEvent(this.flowResult);
    return 0;
  });
}
