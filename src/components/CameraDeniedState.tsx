import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { useLinkActions } from './useLinkActions';

interface CameraDeniedStateProps {
  /** Explains what the camera is needed for. */
  message?: string;
  secondaryAction?: ButtonProps;
  isCompact?: boolean;
}

export function CameraDeniedState({ message, ...props }: CameraDeniedStateProps) {
  const { t } = useTranslation();
  const { openSettings } = useLinkActions();

  return (
    <EmptyState
      {...props}
      icon={CameraOff}
      tone="warning"
      title={t('common.cameraDenied.title')}
      message={message ?? t('common.cameraDenied.message')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
