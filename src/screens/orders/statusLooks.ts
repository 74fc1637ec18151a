import type { OrderStatus } from '@guaya/domain';
import type { ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';

export const STATUS_LOOKS: Record<
  OrderStatus,
  { icon: LucideIcon; tone: ToneName }
> = {
  received: { icon: ClipboardList, tone: 'neutral' },
  diagnosing: { icon: Search, tone: 'attention' },
  inProgress: { icon: Wrench, tone: 'attention' },
  waitingParts: { icon: Hourglass, tone: 'danger' },
  ready: { icon: CircleCheck, tone: 'success' },
  delivered: { icon: KeyRound, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'danger' },
};
