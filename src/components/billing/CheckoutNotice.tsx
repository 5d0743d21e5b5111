import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactElement } from 'react';
import type { CheckoutOutcome } from '../../hooks/queries/useCheckout';
import { Notice } from '../ui/Notice';
import { STORE_NAME } from './storeName';

const NOTICES: Partial<Record<CheckoutOutcome, ComponentProps<typeof Notice>>> = {
  pending: {
    tone: 'warning',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Everything unlocks once the payment goes through. You can leave this screen.',
  },
  refused: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'Purchase declined',
    message: `Check the payment settings of your ${STORE_NAME} account.`,
  },
  unreachable: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'Couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
  nothingToRestore: {
    tone: 'accent',
    icon: Info,
    title: 'Nothing to restore',
    message: `This ${STORE_NAME} account has no active plan. Did you buy with another one?`,
  },
};

/** Explains an outcome that unlocked nothing. A cancellation needs no explanation. */
export function CheckoutNotice({
  outcome,
}: {
  outcome: CheckoutOutcome | null;
}): ReactElement | null {
  const noticeProps = outcome && NOTICES[outcome];
  return noticeProps ? <Notice {...noticeProps} /> : null;
}
