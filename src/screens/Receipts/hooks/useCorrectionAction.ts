import { useTranslation } from 'react-i18next';

import { findAmountCorrection } from '@/domain/receipts/amountCorrections';
import {
  formatAmountTexts,
  parseAmountTexts,
  type AmountTexts,
} from '@/domain/receipts/amountTexts';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns the banner action that removes the mismatch in `texts`, if one change does so. */
export function useCorrectionAction(
  texts: AmountTexts,
  onCorrect: (texts: AmountTexts) => void,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { formatEuros, languageTag } = useFormatters();
  const amounts = parseAmountTexts(texts);
  const correction = amounts && findAmountCorrection(amounts);
  if (correction === null) return undefined;

  return {
    label: t(`receipts.form.correction.${correction.kind}`, {
      rate: correction.rate,
      amount: formatEuros(correction.amounts[`net${correction.rate}Cents`]),
    }),
    onPress: () => onCorrect(formatAmountTexts(correction.amounts, languageTag)),
  };
}
