import type { Customer } from '@/services/customers/getCustomer';

import { PartyPickerSheet } from '../party/PartyPickerSheet';

interface CustomerPickerSheetProps {
  /** Receives the picked or newly created customer. onClose is called when it resolves. */
  onSelect: (customer: Customer) => unknown;
  onClose: () => void;
}

export function CustomerPickerSheet(props: CustomerPickerSheetProps) {
  return <PartyPickerSheet partyType="customer" {...props} />;
}
