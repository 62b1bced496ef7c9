import { produce } from 'immer';

import type { Cart, CartLine } from './Cart';
import { ONE_UNIT } from '../quantity';

export function createEmptyCart(id: string): Cart {
  return { id, lines: [], discount: null };
}

/** A countable line has a stepper, and another scan increments it. Each weighing stays a line of its own. */
export function isCountableLine(line: CartLine): boolean {
  return line.unit === 'piece' && line.fixedAmount === null && line.quantity % ONE_UNIT === 0;
}

function canMergeLines(existingLine: CartLine, newLine: CartLine): boolean {
  return (
    newLine.productId !== null &&
    existingLine.productId === newLine.productId &&
    existingLine.packSize === newLine.packSize &&
    existingLine.unitPrice === newLine.unitPrice &&
    existingLine.discount === null &&
    isCountableLine(existingLine) &&
    isCountableLine(newLine)
  );
}

/** Puts line first. It absorbs the quantity and the id of an equal line. */
export function addCartLine(cart: Cart, line: CartLine): Cart {
  const equalLine = cart.lines.find((existingLine) => canMergeLines(existingLine, line));
  const firstLine = equalLine ? { ...equalLine, quantity: equalLine.quantity + line.quantity } : line;
  return { ...cart, lines: [firstLine, ...cart.lines.filter((existingLine) => existingLine !== equalLine)] };
}

export function updateCartLine(cart: Cart, lineId: string, patch: Partial<CartLine>): Cart {
  return produce(cart, (draft) => {
    const line = draft.lines.find(({ id }) => id === lineId);
    if (line) Object.assign(line, patch);
  });
}

/** Removing the last line also removes the cart discount, which must not pass to the next customer. */
export function removeCartLines(cart: Cart, lineIds: readonly string[]): Cart {
  return produce(cart, (draft) => {
    draft.lines = draft.lines.filter(({ id }) => !lineIds.includes(id));
    if (draft.lines.length === 0) draft.discount = null;
  });
}
