import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/AppLogo';
import { Backdrop } from '@/components/Backdrop';
import { Text } from '@/components/Text';
import type { SignOutNotice } from '@/sync/accountMonitor';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { SignInForm } from './components/SignInForm';
import { StageLights } from './components/StageLights';

/** The space that the password field and the submit button need below the focused field. */
const KEYBOARD_CLEARANCE = 160;
/** Below this height, the tagline and the form's title would push the buttons off screen. */
const MIN_REGULAR_HEIGHT = 700;

export function SignInScreen({ notice }: { notice: SignOutNotice | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Backdrop hasBeams={false} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <StageLights />
          <AppLogo />
          <Text role="heading" variant="title" style={styles.appName}>
            {t('signIn.appName')}
          </Text>
          {!isShort && (
            <Text color="secondary" align="center" style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          {!isShort && (
            <Text role="heading" variant="heading" style={styles.title}>
              {t('signIn.title')}
            </Text>
          )}
          <SignInForm notice={notice} />
          <Text variant="caption" color="secondary" align="center">
            {t('signIn.accountHint')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, paddingTop: spacing.md },
    hero: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: 60,
      paddingBottom: spacing.xl,
    },
    appName: { marginTop: spacing.md, fontSize: 34, lineHeight: 42 },
    tagline: { paddingHorizontal: spacing.xl, fontSize: 16 },
    title: { marginBottom: spacing.lg },
    sheet: {
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
  }),
);
