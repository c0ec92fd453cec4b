import { useIsFocused } from '@react-navigation/native';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Media } from '../../api/schema';
import { PERMISSION_DENIED_MESSAGE, useSaveMedia } from '../../hooks/media/useSaveMedia';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { Button, DarkSurface, Notice, OfflineNotice, Screen } from '../ui';
import { MediaPager } from './MediaPager';

const DENIAL_NOTICE = `Couldn't save. ${PERMISSION_DENIED_MESSAGE}`;

interface MediaViewerProps {
  media: Media[];
  /** The item of `media` that is in view. */
  current: Media;
  onIndexChange(index: number): void;
  title?: string;
  /** Shown under the photo. */
  children?: ReactNode;
}

/** A whole screen that is black in every theme, with paging, zoom and Save. */
export function MediaViewer({ title, children, ...pagerProps }: MediaViewerProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { openSettings, StatusBar } = usePlatform();
  const saveMedia = useSaveMedia();

  function saveCurrent() {
    saveMedia.mutate(pagerProps.current, {
      onSuccess(result) {
        if (result === 'denied') AccessibilityInfo.announceForAccessibility(DENIAL_NOTICE);
      },
    });
  }

  return (
    <DarkSurface>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        kind="cover"
        title={title}
        scrolls={false}
        headerRight={
          <Button
            label="Save"
            variant="secondary"
            size="small"
            icon={DownloadSimpleIcon}
            requiresNetwork
            busy={saveMedia.isPending}
            onPress={saveCurrent}
          />
        }
        footer={
          <>
            <OfflineNotice action="save" />
            {saveMedia.data === 'denied' && (
              <Notice
                color="danger"
                icon={WarningCircleIcon}
                action={{ label: 'Open Settings', onPress: openSettings }}
              >
                {DENIAL_NOTICE}
              </Notice>
            )}
            {children}
          </>
        }
      >
        <MediaPager {...pagerProps} onDismiss={() => navigation.goBack()} />
      </Screen>
    </DarkSurface>
  );
}
