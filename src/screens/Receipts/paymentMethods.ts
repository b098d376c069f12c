import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';

export const PAYMENT_METHODS = ['company_card', 'own_money'] as const;

export const PAYMENT_METHOD_ICONS = {
  company_card: { icon: CreditCard, tone: 'primary' },
  own_money: { icon: Wallet, tone: 'violet' },
} as const;
