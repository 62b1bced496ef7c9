import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const DELIVERY_APPEARANCES = {
  delivery: { icon: Truck, tone: 'green' },
  supplierReturn: { icon: Undo2, tone: 'yellow' },
} as const;
