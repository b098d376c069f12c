import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { usePreference } from '@/components/usePreferences';

import { ChoiceRow } from './ChoiceRow';

export function DisplaySection() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const [language, setLanguage] = usePreference('language');
  const systemOption = { id: 'system', label: t('settings.display.system') } as const;

  return (
    <Section title={t('settings.display.title')}>
      <RowCard>
        <ChoiceRow
          title={t('settings.display.appearance')}
          leading={<IconSquare icon={SunMoon} tone="violet" />}
          options={[
            systemOption,
            { id: 'light', label: t('settings.display.light') },
            { id: 'dark', label: t('settings.display.dark') },
          ]}
          selectedId={appearance}
          onSelect={(id) => void setAppearance(id)}
        />
        <ChoiceRow
          title={t('settings.display.language')}
          leading={<IconSquare icon={Languages} tone="teal" />}
          // Each language has its own name, so that it can be found from any other.
          options={[
            systemOption,
            { id: 'en', label: 'English' },
            { id: 'nl', label: 'Nederlands' },
          ]}
          selectedId={language}
          onSelect={(id) => void setLanguage(id)}
        />
      </RowCard>
    </Section>
  );
}
