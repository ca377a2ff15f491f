import type { LucideIcon } from 'lucide-react-native';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Headphones from 'lucide-react-native/icons/headphones';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { Category, Country, Currency, ShippingRegion } from '../types/api';

export const CATEGORY_DETAILS: Record<Category, { label: string; icon: LucideIcon }> = {
  sports_cards: { label: 'Sports cards', icon: GalleryVerticalEnd },
  memorabilia: { label: 'Memorabilia', icon: Shirt },
  tickets: { label: 'Tickets', icon: Ticket },
  electronics: { label: 'Electronics', icon: Headphones },
  experiences: { label: 'Experiences', icon: Sparkles },
};

export const CATEGORIES = Object.keys(CATEGORY_DETAILS) as Category[];

export const COUNTRY_LABELS: Record<Country, string> = { CA: 'Canada', US: 'United States' };

export function getShippingRegionLabel(shippingRegion: ShippingRegion, currency: Currency): string {
  const labels: Record<ShippingRegion, string> = {
    domestic: currency === 'CAD' ? 'Ships within Canada' : 'Ships within the US',
    canada_and_us: 'Ships to Canada and the US',
    digital: 'Digital delivery',
  };
  return labels[shippingRegion];
}
