import type { CareState, RecordType } from '@guaya/domain';
import type { ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Hammer from 'lucide-react-native/icons/hammer';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wrench from 'lucide-react-native/icons/wrench';

export const CARE_TONES: Record<CareState, ToneName> = {
  ok: 'success',
  dueSoon: 'attention',
  overdue: 'danger',
};

export const RECORD_ICONS: Record<RecordType, LucideIcon> = {
  oil: Droplet,
  inspection: ClipboardCheck,
  service: Wrench,
  brakes: Disc3,
  tyres: CircleDot,
  chain: Cog,
  repair: Hammer,
  other: NotebookPen,
};
