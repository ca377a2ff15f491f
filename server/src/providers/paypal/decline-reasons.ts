/** The 422 issues of a capture that prove that no money moved and that a repeat would fail too. */
export const DECLINE_ISSUES = [
  'CARD_EXPIRED',
  'COMPLIANCE_VIOLATION',
  'INSTRUMENT_DECLINED',
  'MAX_NUMBER_OF_PAYMENT_ATTEMPTS_EXCEEDED',
  'PAYER_ACCOUNT_LOCKED_OR_CLOSED',
  'PAYER_ACCOUNT_RESTRICTED',
  'PAYER_CANNOT_PAY',
  'TRANSACTION_LIMIT_EXCEEDED',
  'TRANSACTION_REFUSED',
];

/** By a declined capture's `processor_response.response_code`. */
export const PROCESSOR_DECLINE_REASONS: Partial<Record<string, string>> = {
  '00N7': "The card's security code is not correct.",
  '0500': 'Your bank refused the payment.',
  '1330': 'The card account is not valid.',
  '5100': 'Your card was declined.',
  '5110': "The card's security code is not correct.",
  '5120': 'Your card has insufficient funds.',
  '5180': 'Your card is not valid or is restricted.',
  '5400': 'Your card has expired.',
  '9500': 'Your bank suspects fraud. Contact it or use another card.',
  '9520': 'This card is reported lost or stolen.',
};
