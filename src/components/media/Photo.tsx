import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Column, Icon } from '../ui';

interface PhotoProps {
  /** Versions of one photo. Each covers the previous one as soon as it has loaded. */
  uris: (string | undefined)[];
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent, which carries the VoiceOver label. A failed version is requested again on reconnection. */
export function Photo({ uris, resizeMode = 'cover' }: PhotoProps) {
  const isOnline = useIsOnline();
  const [failures, setFailures] = useState({ isOnline, uris: [] as string[] });
  if (failures.isOnline !== isOnline) setFailures({ isOnline, uris: [] });

  const loadableUris = uris.filter(uri => uri !== undefined).filter(uri => !failures.uris.includes(uri));
  if (loadableUris.length === 0) {
    return (
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon source={ImageBrokenIcon} size={36} color="muted" weight="duotone" />
      </Column>
    );
  }
  return loadableUris.map(uri => (
    <Image
      key={uri}
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      onError={() => setFailures(current => ({ ...current, uris: [...current.uris, uri] }))}
      style={StyleSheet.absoluteFill}
    />
  ));
}
