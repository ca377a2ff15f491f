import Database from 'lucide-react-native/icons/database';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { HelpArticle } from '../types/help';

export const RULES_ARTICLE: HelpArticle = {
  title: 'Rules',
  summary: 'What you agree to',
  icon: ScrollText,
  headline: 'A spot is a chance at an item. Spend only what you can afford to lose.',
  sections: [
    {
      heading: 'Who can join',
      icon: UserRound,
      points: [
        'You must be 18 or older and live in Canada or the US.',
        'Give your real date of birth, use one account and keep its password to yourself.',
        'Laws on paid chances to win differ by state and province. Take part only where it is legal for you.',
      ],
    },
    {
      heading: 'Buying',
      icon: LayoutGrid,
      points: [
        'Each full listing has one winning spot. The other spots get nothing.',
        'Purchases are final. They are refunded only if the listing closes without a selection or its order is cancelled.',
        'Money you add is for buying. Only earnings from selling can be withdrawn.',
        'Hold only spots that you mean to buy. After 15 minutes of holding without buying, you wait 5 minutes on that listing.',
        'Give the delivery details for an order within 30 days, or sooner if it is for an event. Otherwise it is cancelled.',
      ],
    },
    {
      heading: 'Selling',
      icon: Tag,
      points: [
        'List only genuine items that you own and may sell, with your own photos and an honest description.',
        'Staff review every listing. Once live it cannot be edited, and you can cancel it only before a spot is sold.',
        'You cannot buy on your own listing.',
        'Ship within 7 days of getting the address, at your own cost. After 14 days, or 24 hours before its event, an unshipped order is cancelled and your profile shows it.',
      ],
    },
    {
      heading: 'Staying in control',
      icon: Gauge,
      text: 'Under Spending limits you can cap your top-ups, or take a break of 1 to 180 days. A higher limit takes 24 hours to apply, and a break cannot be shortened. If spending stops being fun, talk to the problem gambling helpline in your state or province.',
    },
    {
      heading: 'When we step in',
      icon: ShieldCheck,
      points: [
        'Staff can cancel a listing or suspend an account that breaks these rules. You are told why.',
        'If a top-up is reversed, we take it out of your wallet. A negative balance blocks buying and withdrawing.',
      ],
    },
  ],
};

/** Must describe server/src/db/schema and server/src/features/deletion. Change it with them. */
export const PRIVACY_ARTICLE: HelpArticle = {
  title: 'Privacy notice',
  summary: 'How we treat your data',
  icon: LockKeyhole,
  headline: 'We store what the marketplace needs. The app has no ads or trackers.',
  sections: [
    {
      heading: 'What we store',
      icon: Database,
      points: [
        'Your email, date of birth, country, handle and a one-way hash of your password.',
        "Your phone's model, system version and app version, with each session. A session lasts 30 days.",
        'The shipping address, delivery email and PayPal email that you give us.',
        'Your listings and their photos. We remove location and camera details from photos.',
        'Your spots, orders, tracking numbers, wallet transactions, ratings, problem reports, watchlist and notifications.',
        'Your limits and breaks, and staff decisions about your account, listings, orders and withdrawals.',
        'Short-lived hashes of your IP address and email, to limit repeated attempts and to check reset codes.',
      ],
    },
    {
      heading: 'What stays on your phone',
      icon: Smartphone,
      text: 'Your session and profile, a copy of recently viewed screens such as your wallet and orders, recent searches and a listing in progress. Signing out removes them.',
    },
    {
      heading: 'Who sees it',
      icon: Eye,
      points: [
        'Other members see your handle, join date, listings, ratings and record as a seller. Your handle also appears on a listing you win and a rating you write.',
        'The seller of your order sees its delivery details and any problem you report.',
        'Staff can find you by handle or email. They see your restrictions, wallet history, orders with their delivery details, and the PayPal email of a withdrawal they check. Their decisions and account look-ups are logged.',
      ],
    },
    {
      heading: 'Services we use',
      icon: Globe,
      points: [
        'PayPal handles top-ups and payouts. You enter card details on its page, and we never receive your card number. For a payout, we give it your PayPal email.',
        'The random number service gets a listing id, its number of spots and a hash of its entries. None of it names you.',
        'Our mail provider gets your email address and the reset codes and updates that it delivers. You can switch updates off in Profile.',
      ],
    },
    {
      heading: 'Deleting your data',
      icon: Eraser,
      text: 'You can delete your account in Profile once you have no active spots or open orders.',
      points: [
        'We erase your email, password, date of birth, handle, addresses, sessions, device details, notifications, watchlist, top-up limit, unpublished listings, photos, listing descriptions, tracking numbers, comments and the text of problem reports. Words from your listings leave our search index within 14 days.',
        "Transactions, spots, orders, results and the title, condition and prices of past listings stay without your name, so that accounts balance and certificates still verify. Payments keep PayPal's reference numbers.",
        'Your country, join date, star ratings, the end date of a break, the log of staff actions and the reason for cancelling a full listing also stay without your name.',
        'Your balance is paid by PayPal to your payout email, or else your account email. We keep that address and those of earlier withdrawals until your wallet is empty and no payment is pending.',
        'If you are on a break, suspended or have a negative balance, we keep a keyed hash of your email. It blocks a new sign-up for as long as that lasts, and is then erased.',
      ],
    },
  ],
};
