// Keywords are Dutch, English, German and French, in lower case and without diacritics.

export type LabelKind =
  | 'payable'
  | 'total'
  | 'subtotal'
  | 'net'
  | 'vat'
  | 'discount'
  | 'rounding'
  | 'nonVat'
  | 'payment'
  | 'change'
  | 'other';

/** Matches any of `patterns`. A string also matches with one character misread or missing. */
function createPattern(...patterns: (RegExp | string)[]): RegExp {
  const sources = patterns.flatMap((pattern) =>
    typeof pattern === 'string'
      ? Array.from(pattern, (_, index) => `${pattern.slice(0, index)}.?${pattern.slice(index + 1)}`)
      : pattern.source,
  );
  return new RegExp(sources.join('|'));
}

export const VAT_KEYWORD =
  /(?<![a-z])([b8]\.?[t1il]\.?w|bt[uvhy]|vat|tax(es)?|gst|sst|tva|m[wu]st|ust)(?![a-z])|btw|belasting|steuer|mehrwertst/;
export const VAT_TABLE_KEYWORD = /\b(netto|brutt?o|excl|incl|grondslag|omzet|taxable)\b/;
export const ITEM_HEADER_KEYWORD =
  /\b(aantal|omschrijving|artikel(en)?|prijs|qty|quantity|items?|description|price|anzahl|menge|preis|qte|prix)\b/;
export const CARD_SLIP_KEYWORD = /kaarthouder|cardholder|klantticket|kundenbeleg|merchant|\bpoi\b/;

const TOTAL = createPattern('totaal', /t[o0] ?t ?[a4] ?[l1i]|\btota|\btot\.|su[mn]{2}e|gesamt/);
const SUBTOTAL = createPattern(
  'subtotaal',
  /sub\W*t[o0]t|tussentot|zwischens|\bzw?\W+summe|sous\W*tot|gross am/,
);
const PAYABLE = createPattern(
  'te betalen',
  /te voldoen|eindtot|eindbedrag|factuur ?(bedrag|totaal)|algemeen tot|verschuldigd/,
  /grand tot|final tot|nett tot|payable|(amount|total|balance) due|to pay|rounded|total after/,
  /zu zahlen|zahlbetrag|endbetrag|rechnungsbetrag|gesamtbetrag|a payer|\bttc\b/,
);
const REMAINDER = /\b(nog|rest\w*|openstaand|remaining|noch)\b/;
const INCLUDING = /\b(in[ck]l?|inclusi\w+|including|inklusive|with|met|mit)\b/;
const VAT_STATEMENT = /%.*\bin[ck]|waarvan|\binclude[sd] \d|included in|davon|enthalt|\bdont\b/;
const EXCLUDING =
  /\b(ex|ex[ck][l1i]?|exclu\w+|zonder|ohne|before|netto(?! (te|a) )\w*|ht|htva|hors|taxable|grondslag)\b/;
const COUNT = /\b(aantal|qty|quantity|anzahl|punten|points?|punkte|saldo|gewicht|liters?)\b/;
export const DISCOUNT = createPattern(
  'voordeel',
  /korting|bespaar|besparing|bonus|actie\b(?<!transactie)|coupon|promo|\bdisc|saving|saved/,
  /rabatt|gespart|ersparnis|remise|reduction/,
);
const AFTER_ADJUSTMENT = /\b(na|after|nach|apres|incl)\b|total.+rounding/;
const ROUNDING = /afrond|rounding|round adj|adjus|rundung|arrondi/;
const NON_VAT =
  /statiegeld|emballage|zegel|leeggoed|\bfooi|\btip\b|gratuity|deposit|pfand|consigne|toeristenbel|city ?tax/;
const CHANGE = createPattern(
  'wisselgeld',
  'ruckgeld',
  /terug|retour|\bchange|r[uoi][eo]?ck.eld|zuruck|rendu/,
);
const PAYMENT = createPattern(
  /\bpin(nen|pas|betaling)?\b|betaal|betaling|bankpas|contant|ontvangen|voldaan|ideal|kaart\b|cadeau/,
  /maestro|master|visa|v\W?pay|amex|american ex|bancontact|paypal|apple ?pay|debit|credit ?card|\beft\b/,
  /\bcash\b|\bcard\b|paid|payment|tender|received|accepted|voucher|\bbar\b|gegeben|karte|zahlung/,
  /lastschrift|especes?|\bcarte\b|\bcb\b|giro.ar|\bpaye\b|paiement|reglement/,
);
const AMOUNT = /\b(bedrag|amount|amt|betrag|montant|ritprijs|parkeergeld|parkeerkosten)\b/;

/** Classifies the text that precedes an amount. The first matching rule wins. */
export function classifyLabel(label: string): LabelKind {
  const isTotal = TOTAL.test(label);
  const isPayable = PAYABLE.test(label);
  const isAdjustedTotal = (isTotal || isPayable) && AFTER_ADJUSTMENT.test(label);

  if (NON_VAT.test(label) && !isAdjustedTotal) return 'nonVat';
  if (DISCOUNT.test(label) && !isAdjustedTotal) return 'discount';
  if (ROUNDING.test(label) && !isAdjustedTotal) return 'rounding';
  if (CHANGE.test(label) && !isTotal) return 'change';
  if (EXCLUDING.test(label)) return 'net';
  if (SUBTOTAL.test(label)) return 'subtotal';
  if (VAT_KEYWORD.test(label)) return isAmountIncludingVat(label) ? 'payable' : 'vat';
  if (isPayable) return REMAINDER.test(label) ? 'payment' : 'payable';
  if (COUNT.test(label)) return 'other';
  if (PAYMENT.test(label)) return 'payment';
  if (isTotal) return label.includes('%') ? 'subtotal' : 'total';
  return AMOUNT.test(label) ? 'payment' : 'other';
}

/** Distinguishes "totaal incl. btw" from "totaal btw" and "incl. 21% btw". */
function isAmountIncludingVat(label: string): boolean {
  if (VAT_STATEMENT.test(label)) return false;
  const namesAmount = TOTAL.test(label) || PAYABLE.test(label) || AMOUNT.test(label);
  return namesAmount && INCLUDING.test(label);
}
