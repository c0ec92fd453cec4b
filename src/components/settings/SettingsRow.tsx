import { Icon, ListRow, type IconSource, type ListRowProps } from '../ui';

export function SettingsRow({ icon, ...props }: Omit<ListRowProps, 'leading'> & { icon: IconSource }) {
  return <ListRow leading={<Icon source={icon} color={props.titleColor} />} {...props} />;
}
