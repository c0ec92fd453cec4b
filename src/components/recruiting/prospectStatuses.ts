import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ProspectStatus } from '../../api/schema';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

export const statusBadges: Record<ProspectStatus, { label: string; color: ColorToken; icon: IconSource }> = {
  target: { label: 'Target', color: 'orange', icon: CrosshairIcon },
  offered: { label: 'Offered', color: 'blue', icon: EnvelopeSimpleIcon },
  visited: { label: 'Visited', color: 'violet', icon: MapPinIcon },
  committed: { label: 'Committed', color: 'success', icon: CheckCircleIcon },
  signed: { label: 'Signed', color: 'success', icon: SealCheckIcon },
  elsewhere: { label: 'Elsewhere', color: 'muted', icon: XCircleIcon },
};

export const statusOptions = (Object.keys(statusBadges) as ProspectStatus[]).map(value => ({
  value,
  label: statusBadges[value].label,
}));
