import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { Column, Row } from '../ui';

/** The assistant's side of the conversation. */
export function AssistantRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="sm" align="flex-start">
      <View aria-hidden>
        <Logo size={28} />
      </View>
      <Column fill gap="sm">
        {children}
      </Column>
    </Row>
  );
}
