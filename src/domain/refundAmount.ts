import { roundToStep, scaleAmount, type Money } from './money';
import type { PaymentMethod } from './payment';
import type { Quantity } from './quantity';

/** A refund takes its share of what remains of a line, so that all its refunds sum to the line exactly. */
export function calculateRefundShare(
  remainingAmount: Money,
  refundedQuantity: Quantity,
  remainingQuantity: Quantity,
): Money {
  return scaleAmount(remainingAmount, refundedQuantity, remainingQuantity);
}

/** Returns the amount paid out for a refund of total. Only cash is rounded. */
export function calculateRefundPayment(total: Money, method: PaymentMethod, cashRoundingStep: Money): Money {
  return method === 'cash' ? roundToStep(total, cashRoundingStep) : total;
}
