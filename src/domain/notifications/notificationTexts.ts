import type { Locale } from '../schemas/user';
import { en, type NotificationTexts } from './locales/en';
import { nl } from './locales/nl';

export const NOTIFICATION_TEXTS: Record<Locale, NotificationTexts> = { en, nl };
