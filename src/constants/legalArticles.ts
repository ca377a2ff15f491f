import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { HelpArticle } from '../types/help';

export const RULES_ARTICLE: HelpArticle = {
  title: 'Rules',
  summary: 'What every member agrees to',
  icon: ScrollText,
  headline: 'A spot is a chance at an item. Spend only what you can afford to lose.',
  sections: [
    {
      heading: 'Who can join',
      points: [
        'You must be 18 or older and live in Canada or the US.',
        'Give your real date of birth, use one account and keep its password to yourself.',
        'Laws on paid chances to win differ by state and province. Take part only where it is legal for you.',
      ],
    },
    {
      heading: 'Buying',
      points: [
        'Each full listing has one winning spot. The other spots get nothing.',
        'Purchases are final. They are refunded only if the listing closes without a selection or its order is cancelled.',
        'Money you add is for buying. Only earnings from selling can be withdrawn.',
        'Hold only spots that you mean to buy. After 15 minutes of holding without buying, you wait 5 minutes on that listing.',
        'If you win, give your delivery details within 30 days.',
      ],
    },
    {
      heading: 'Selling',
      points: [
        'List only genuine items that you own and may sell, with your own photos and an honest description.',
        'Staff review every listing. Once live it cannot be edited, and you can cancel it only before a spot is sold.',
        'You cannot buy on your own listing.',
        'Ship within 7 days of getting the address, at your own cost. After 14 days the order is cancelled, and your profile shows it.',
      ],
    },
    {
      heading: 'Staying in control',
      text: 'Under Spending limits you can cap your top-ups, or take a break of 1 to 180 days. A higher limit takes 24 hours to apply, and a break cannot be shortened. If spending stops being fun, talk to the problem gambling helpline in your state or province.',
    },
    {
      heading: 'When we step in',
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
  summary: 'What we store and who sees it',
  icon: LockKeyhole,
  headline: 'We store what the marketplace needs. The app has no ads or trackers.',
  sections: [
    {
      heading: 'What we store',
      points: [
        'Your email, date of birth, country, handle and a one-way hash of your password.',
        "Your phone's model, system version and app version, with each session. A session lasts 30 days.",
        'The shipping address, delivery email and PayPal email that you give us.',
        'Your listings and their photos. We remove location and camera details from photos.',
        'Your spots, orders, tracking numbers, wallet transactions, ratings, problem reports, watchlist and notifications.',
        'Your limits and breaks, and staff decisions about your account or listings.',
        'Short-lived hashes of your IP address and email, to limit repeated attempts and to check reset codes.',
      ],
    },
    {
      heading: 'What stays on your phone',
      text: 'Your session and profile, recently viewed lists, recent searches and a listing in progress. Signing out removes them.',
    },
    {
      heading: 'Who sees it',
      points: [
        'Other members see your handle, join date, listings, ratings and record as a seller. Your handle also appears on a listing you win and a rating you write.',
        'The seller of your order sees its delivery details and any problem you report.',
        'Staff can see your account, wallet history and orders. Their actions are logged.',
      ],
    },
    {
      heading: 'Services we use',
      points: [
        'PayPal handles top-ups and payouts. You enter card details on its page, and we never receive your card number.',
        'The random number service gets a listing id, its number of spots and a hash of its entries. None of it names you.',
        'Our mail provider delivers reset codes and updates. You can switch updates off in Profile.',
      ],
    },
    {
      heading: 'Deleting your data',
      text: 'You can delete your account in Profile once you have no active spots or open orders.',
      points: [
        'We erase your email, password, date of birth, handle, addresses, sessions, device details, notifications, watchlist, drafts, photos, listing descriptions, tracking numbers, comments and the text of problem reports. Words from your listings leave our search index within 14 days.',
        'Transactions, spots, orders, star ratings, results, your country and the titles of past listings stay without your name, so that accounts balance and certificates still verify.',
        'We keep your payout email, or else your account email, until your wallet is empty and no payment is pending.',
        'If you are on a break, suspended or have a negative balance, we keep a keyed hash of your email. It blocks a new sign-up for as long as that lasts, and is then erased.',
      ],
    },
  ],
};
