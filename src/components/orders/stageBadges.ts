import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import type { OrderStage } from '../../utils/orderStage';
import type { BadgeProps } from '../common';

export const STAGE_BADGES: Record<OrderStage, Required<BadgeProps>> = {
  needs_address: { label: 'Needs address', tone: 'accent', icon: MapPin },
  awaiting_shipment: { label: 'Awaiting shipment', tone: 'accent', icon: Package },
  overdue: { label: 'Overdue', tone: 'danger', icon: ClockAlert },
  shipped: { label: 'Shipped', tone: 'primary', icon: Truck },
  disputed: { label: 'In review', tone: 'accent', icon: Scale },
  delivered: { label: 'Delivered', tone: 'success', icon: Check },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: RotateCcw },
};
