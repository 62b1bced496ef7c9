import type { Cart, CartLine, NewCartLine } from '@/domain/cart/Cart';
import { addCartLine, createEmptyCart, removeCartLines, updateCartLine } from '@/domain/cart/cartEdits';
import type { SalePayment } from '@/domain/salePayments';
import { saveActiveCart } from '@/services/cart/activeCart';
import { switchCart } from '@/services/cart/heldCarts';
import type { ServiceContext } from '@/services/ServiceContext';

export interface CompletedSale {
  saleId: string;
  payments: SalePayment[];
}

export interface CartState {
  cart: Cart;
  /** Set until the next sale starts. */
  completedSale?: CompletedSale;
  /** These describe the last edit. */
  addedLine?: NewCartLine;
  removal?: { removedLines: CartLine[]; previousCart: Cart };
}

/**
 * Holds the cart outside React, so that a scan re-renders only the components whose selection changed.
 * An edit shows at once and is then saved; when saving fails, the promise rejects and the edit is kept.
 */
export class CartStore {
  private readonly context: ServiceContext;
  private readonly listeners = new Set<() => void>();
  private state: CartState;

  constructor(context: ServiceContext, cart: Cart) {
    this.context = context;
    this.state = { cart };
  }

  getState(): CartState {
    return this.state;
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  replaceCart(cart: Cart, lastEdit?: Pick<CartState, 'addedLine' | 'removal'>): Promise<void> {
    this.setState({ cart, ...lastEdit });
    return saveActiveCart(this.context, cart);
  }

  addLine(line: NewCartLine): Promise<void> {
    return this.replaceCart(addCartLine(this.state.cart, { ...line, id: this.context.generateId() }), {
      addedLine: line,
    });
  }

  updateLine(lineId: string, patch: Partial<CartLine>): Promise<void> {
    return this.replaceCart(updateCartLine(this.state.cart, lineId, patch));
  }

  removeLines(removedLines: CartLine[]): Promise<void> {
    const previousCart = this.state.cart;
    const lineIds = removedLines.map((line) => line.id);
    return this.replaceCart(removeCartLines(previousCart, lineIds), {
      removal: { removedLines, previousCart },
    });
  }

  /** Holds the current cart. The switch shows first, so that a scan during the save joins nextCart. */
  async switchTo(nextCart = createEmptyCart(this.context.generateId())): Promise<void> {
    const activeCart = this.state.cart;
    this.setState({ cart: nextCart });
    try {
      await switchCart(this.context, { activeCart, nextCart });
    } catch (error) {
      this.setState({ cart: activeCart });
      throw error;
    }
  }

  startNextSale(completedSale: CompletedSale): void {
    this.setState({ cart: createEmptyCart(this.context.generateId()), completedSale });
  }

  private setState(state: CartState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
