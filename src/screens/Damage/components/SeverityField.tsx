import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SEVERITY_STYLES } from '@/components/severityStyles';
import { Text } from '@/components/Text';
import type { DamageFormValues } from '@/domain/damage/damageForm';
import { SEVERITIES } from '@/domain/damage/damageReports';

export function SeverityField({ control }: { control: Control<DamageFormValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'severity' }).field;
  const options = SEVERITIES.map((severity) => ({
    value: severity,
    label: t(`damage.severities.${severity}`),
    tone: SEVERITY_STYLES[severity].tone,
  }));

  return (
    <Card>
      <Text variant="label">{t('damage.severity')}</Text>
      <SegmentedControl
        label={t('damage.severity')}
        background="input"
        options={options}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" color="secondary" aria-live="polite">
        {t(`damage.severityHints.${value}`)}
      </Text>
    </Card>
  );
}
