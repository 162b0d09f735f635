import type { NotificationType } from '@telecom/contract/features/notifications/rules';
import type { Notification } from '@telecom/contract/features/notifications/schemas';
import { simOrderTypes } from '@telecom/contract/features/orders/rules';
import { fillPath } from '@telecom/contract/route';
import type { LucideIcon } from 'lucide-react-native';
import Cable from 'lucide-react-native/icons/cable';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Mood } from '../../ui/theme';

/** How each type looks, and the screen that it opens. */
const kinds: Record<NotificationType, { icon: LucideIcon; mood: Mood; path: string }> = {
  threshold: { icon: Gauge, mood: 'warning', path: '/lines/{refId}/usage' },
  roamingData: { icon: Plane, mood: 'warning', path: '/lines/{refId}/usage' },
  overdueInvoice: { icon: FileText, mood: 'danger', path: '/invoices/{refId}' },
  invalidPayment: { icon: CreditCard, mood: 'danger', path: '/' },
  poolLow: { icon: Gauge, mood: 'warning', path: '/' },
  poolExhausted: { icon: Gauge, mood: 'danger', path: '/' },
  fixedActivated: { icon: Cable, mood: 'positive', path: '/fixed-line-requests/{refId}' },
  orderDecided: { icon: Tag, mood: 'accent', path: '/lines/{lineId}' },
  bulkChangeDecided: { icon: Tag, mood: 'accent', path: '/bulk-changes/{refId}' },
  topUpRejected: { icon: Wallet, mood: 'danger', path: '/top-ups/{refId}' },
  simLost: { icon: Lock, mood: 'danger', path: '/lines/{refId}/lost-or-stolen' },
  agentReply: { icon: MessageCircle, mood: 'accent', path: '/chat' },
  promotion: { icon: Gift, mood: 'accent', path: '/promotions/{refId}' },
};

/** A newer server may send a type that this build has never heard of. */
export function kindOf({ type, refId, lineId, orderType }: Notification) {
  const kind = kinds[type] ?? { ...kinds.agentReply, path: '/' };
  const ids: Record<string, string | null> = { refId, lineId };
  const isAboutSim = simOrderTypes.some((simType) => simType === orderType);
  const path = isAboutSim ? '/lines/{lineId}/lost-or-stolen' : kind.path;
  return { ...kind, path: fillPath(path, (name) => encodeURIComponent(ids[name] ?? '')) };
}
