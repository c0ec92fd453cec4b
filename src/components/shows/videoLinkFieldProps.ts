import { LinkIcon } from 'phosphor-react-native/src/icons/Link';

/** The `FormTextField` props that the stream and replay links share. */
export const videoLinkFieldProps = {
  icon: LinkIcon,
  placeholder: 'https://',
  patternMessage: 'Paste a link that starts with https://',
  keyboardType: 'url',
  textContentType: 'URL',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
