import type { ReactNode } from 'react';
import { ScrollView, Switch, TextInput, View, type ViewStyle } from 'react-native';
import { findPhoneRuleViolations, renderScreen } from '.';
import { Button, Card, Screen, Sheet, Touchable } from '../components/ui';

const sheet = <Sheet onClose={jest.fn()}>{null}</Sheet>;

test.each<[string, ReactNode]>([
  ['text is inside Text', <View>{0}</View>],
  ['inputs avoid the keyboard', <TextInput aria-label="Title" />],
  ['content is inside the safe area', <View />],
  ['styles have no browser-only values', <View style={{ height: '100vh' } as unknown as ViewStyle} />],
  [
    'modals are not stacked',
    <View>
      {sheet}
      {sheet}
    </View>,
  ],
  [
    'sheets and lists are outside scroll views',
    <Screen>
      <ScrollView />
    </Screen>,
  ],
  ['controls have a VoiceOver name', <Touchable onPress={jest.fn()} />],
  ['switches and spinners use accessibilityLabel', <Switch aria-label="Alerts" />],
  [
    'VoiceOver reaches every control',
    <Card onPress={jest.fn()}>
      <Button label="Play" onPress={jest.fn()} />
    </Card>,
  ],
])('the rule "%s" reports a violation', async (rule, content) => {
  await renderScreen(() => content);

  expect(findPhoneRuleViolations()).toContainEqual(expect.stringContaining(rule));
});
