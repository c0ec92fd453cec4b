import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SAFE_AREA_INSETS } from './renderScreen';

type Element = typeof screen.root;

const BROWSER_STYLE_KEY =
  /^(background$|backgroundImage|grid|whiteSpace|wordBreak|textOverflow|overflow[XY]|float|visibility|border$|Webkit)/;
const BROWSER_STYLE_VALUE =
  /^(fixed|sticky|grid|block|inline.*|inherit|(fit|min|max)-content|-?[\d.]+(px|r?em|v[hw])|(calc|var)\(.*)$/;

function findHosts(matches: (element: Element) => boolean): Element[] {
  return screen.UNSAFE_root.findAll(
    (element: Element) => typeof element.type === 'string' && matches(element),
  );
}

function hasAncestor(element: Element, matches: (ancestor: Element) => boolean): boolean {
  return element.parent !== null && (matches(element.parent) || hasAncestor(element.parent, matches));
}

function getText(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function getName(element: Element): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function getStyle(element: Element): Record<string, unknown> {
  return StyleSheet.flatten(element.props.style) ?? {};
}

const hasHostType = (element: Element, hostType: string) => element.type === hostType;
const isText = (element: Element) => /^(Text|RNSVGText)$/.test(String(element.type));
const isInput = (element: Element) => hasHostType(element, 'TextInput');
const isPressable = (element: Element) =>
  element.props.accessible === true && element.props.onClick !== undefined;
const isControl = (element: Element) =>
  isPressable(element) || isInput(element) || hasHostType(element, 'RCTSwitch');
const isModal = (element: Element) =>
  hasHostType(element, 'Modal') || element.props.accessibilityViewIsModal === true;
const isVerticalScrollView = (element: Element) =>
  hasHostType(element, 'RCTScrollView') && !element.props.horizontal;

/** Each rule returns a description of every violation in the rendered screen. */
const phoneRules: Record<string, () => string[]> = {
  'text is inside Text': () =>
    screen.UNSAFE_root.findAll((element: Element) =>
      element.children.some((child: unknown) => typeof child === 'string'),
    )
      .filter((element: Element) => !isText(element) && !hasAncestor(element, isText))
      .map(getText),

  'inputs avoid the keyboard': () =>
    findHosts(
      element => isInput(element) && !hasAncestor(element, ({ type }) => type === KeyboardAvoidingView),
    ).map(getName),

  'content is inside the safe area': () =>
    (['top', 'bottom'] as const).filter(edge => {
      const key = edge === 'top' ? 'paddingTop' : 'paddingBottom';
      const isClear = (element: Element) =>
        isModal(element) || Number(getStyle(element)[key]) >= SAFE_AREA_INSETS[edge];
      const isTabScreen = screen.UNSAFE_queryAllByProps({ kind: 'tab' }).length > 0;
      return findHosts(isClear).length === 0 && !(edge === 'bottom' && isTabScreen);
    }),

  'styles have no browser-only values': () =>
    findHosts(() => true)
      .flatMap(element => Object.entries(getStyle(element)))
      .filter(([key, value]) => BROWSER_STYLE_KEY.test(key) || BROWSER_STYLE_VALUE.test(String(value)))
      .map(([key, value]) => `${key}: ${value}`),

  'modals are not stacked': () => findHosts(isModal).slice(1).map(getName),

  'sheets and lists are outside scroll views': () =>
    findHosts(
      element =>
        (isModal(element) || isVerticalScrollView(element)) && hasAncestor(element, isVerticalScrollView),
    ).map(getName),

  'controls have a VoiceOver name': () =>
    findHosts(element => isControl(element) && getName(element).trim() === '').map(element =>
      String(element.type),
    ),

  'switches and spinners use accessibilityLabel, because iOS drops their aria-label': () =>
    findHosts(
      element =>
        /^(RCTSwitch|ActivityIndicator)$/.test(String(element.type)) && 'aria-label' in element.props,
    ).map(getName),

  'VoiceOver reaches every control': () =>
    findHosts(
      element =>
        isControl(element) &&
        hasAncestor(element, ancestor => hasHostType(ancestor, 'View') && ancestor.props.accessible === true),
    ).map(getName),
};

export function findPhoneRuleViolations(): string[] {
  return Object.entries(phoneRules).flatMap(([rule, findViolations]) =>
    findViolations().map(subject => `${rule}: ${subject}`),
  );
}
