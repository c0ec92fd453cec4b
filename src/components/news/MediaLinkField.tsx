import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Video } from 'react-native-video';
import { inputRules } from '../../api/inputRules';
import type { ItemForm } from '../../hooks/news/useItemForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlatform } from '../../platform';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { resolveUrl } from '../../utils/resolveUrl';
import { findInputError } from '../../utils/validation';
import { Column, FormTextField, Notice } from '../ui';

const rules = inputRules.InsiderItemInput;
const PROBE_DELAY_MS = 700;

/** The address of an episode or video. It is loaded without playing, to check it and to read its length. */
export function MediaLinkField({ itemForm: { form }, label }: { itemForm: ItemForm; label: string }) {
  const { apiBaseUrl } = usePlatform();
  const [typedUrl, probe] = useWatch({ control: form.control, name: ['mediaUrl', 'probe'] });
  const url = useDebouncedValue(typedUrl.trim(), PROBE_DELAY_MS);
  const [failedUrl, setFailedUrl] = useState<string>();
  const isProbed = probe?.url === url;

  function recordDuration(duration: number) {
    const durationSec = Math.round(duration);
    const isInRange = durationSec >= rules.durationSec.minimum && durationSec <= rules.durationSec.maximum;
    if (isInRange) form.setValue('probe', { url, durationSec });
  }

  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="mediaUrl"
        label={label}
        placeholder="https://"
        hint={
          isProbed
            ? `Ready to play · ${formatPlaybackTime(probe.durationSec)}`
            : 'A direct link to the file or stream.'
        }
        rule={rules.mediaUrl}
        patternMessage="Use a link that starts with https://."
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
      />
      {failedUrl === url && !isProbed && <Notice>That link didn't play. Check it before you publish.</Notice>}
      {!isProbed && !findInputError(url, rules.mediaUrl) && (
        <Video
          key={url}
          source={{ uri: resolveUrl(url, apiBaseUrl) }}
          paused
          muted
          onLoad={({ duration }) => recordDuration(duration)}
          onError={() => setFailedUrl(url)}
          style={styles.hidden}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0 },
});
