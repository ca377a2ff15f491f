import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Dices from 'lucide-react-native/icons/dices';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { HelpArticle } from '../types/help';
import { PRIVACY_ARTICLE, RULES_ARTICLE } from './legalArticles';

const SELECTION_ARTICLE: HelpArticle = {
  title: 'How selection works',
  summary: 'Random and verifiable',
  icon: Dices,
  headline: 'An independent service picks every winner.',
  sections: [
    {
      heading: '1. Pick your spots',
      icon: LayoutGrid,
      text: "An item's price is split into numbered spots, and every spot has the same chance. With 5 of 100 spots, your odds are 5 in 100. A spot you tap is held for 5 minutes while you pay.",
    },
    {
      heading: '2. One ticket per listing',
      icon: Ticket,
      text: 'When a listing goes live, an independent random number service issues a ticket for it. A ticket works once, so a result can never be thrown away and drawn again. You can see it on the listing.',
    },
    {
      heading: '3. The service picks a number',
      icon: Dices,
      text: 'Once every spot is sold, the service picks one number and signs it. Whoever owns that spot gets the item. If the service does not answer, the listing shows "Selection pending" and we ask again every 5 minutes. After 24 hours, staff can cancel the listing and refund everyone.',
    },
    {
      heading: '4. Check the certificate',
      icon: BadgeCheck,
      text: "Every result has a certificate with the number, the signature and the list of entries that the signature covers. Tap Verify to check it on the service's own page.",
    },
  ],
};

const REFUNDS_ARTICLE: HelpArticle = {
  title: 'Refunds',
  summary: 'When you get money back',
  icon: RotateCcw,
  headline: "If a listing doesn't fill, every cent goes back to your wallet.",
  sections: [
    {
      heading: 'You are refunded in full when',
      icon: CircleCheck,
      points: [
        'Time runs out before every spot is sold.',
        'Someone uses Buy It Now.',
        'The listing is cancelled.',
        'The order is cancelled. Everyone who paid is refunded, not only the winner.',
      ],
    },
    {
      heading: 'You are not refunded when',
      icon: CircleX,
      points: [
        'Another spot is selected and the sale goes through.',
        'You change your mind after paying.',
      ],
    },
    {
      heading: 'Where refunds go',
      icon: Wallet,
      text: "Straight to your Spotlot wallet, with nothing to request. They don't go back to your card or PayPal, but you can spend them on any listing. Only earnings from selling can be withdrawn.",
    },
    {
      heading: 'If an order goes wrong',
      icon: Package,
      points: [
        'An order that has not shipped 14 days after the seller got the address, or 24 hours before its event, is cancelled.',
        'An order that has no delivery details after 30 days is cancelled.',
        'Until the seller is paid, the buyer can tap "Report a problem" on the order, once. That pauses these deadlines until staff dismiss the report or cancel the order.',
      ],
    },
  ],
};

const FEES_ARTICLE: HelpArticle = {
  title: 'Fees and payouts',
  summary: 'What you pay and earn',
  icon: Receipt,
  headline: 'Buyers pay the price shown. Sellers keep 87%.',
  sections: [
    {
      heading: 'Buying',
      icon: LayoutGrid,
      text: 'We add no fee to spots, Buy It Now or top-ups, and the seller pays for shipping. A spot costs the total price divided by the number of spots, rounded up to the cent. Spotlot keeps that rounding.',
    },
    {
      heading: 'Selling',
      icon: Tag,
      text: 'Listing is free. When an item sells, we take a 10% platform fee and a 3% processing fee from its total price or Buy It Now price, and round your earnings down to the cent. A $500.00 sale earns you $435.00.',
    },
    {
      heading: 'Getting paid',
      icon: Landmark,
      points: [
        'Earnings are released when the order is delivered, or 14 days after it ships. A reported problem pauses that.',
        'Withdraw $1.00 to $10,000.00 at a time to your PayPal account.',
        'Staff check the first withdrawal to each PayPal account.',
        'A withdrawal that fails or is rejected goes back to your wallet.',
      ],
    },
  ],
};

export const HELP_ARTICLES = {
  selection: SELECTION_ARTICLE,
  refunds: REFUNDS_ARTICLE,
  fees: FEES_ARTICLE,
  rules: RULES_ARTICLE,
  privacy: PRIVACY_ARTICLE,
};

export type HelpArticleName = keyof typeof HELP_ARTICLES;
