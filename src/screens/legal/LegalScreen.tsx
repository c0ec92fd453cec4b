import { legalDocuments } from '../../assets/legalDocuments';
import { Card, Column, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  // A deep link can carry any text as the ID.
  const { title, sections } =
    route.params.documentId === 'privacy' ? legalDocuments.privacy : legalDocuments.terms;
  return (
    <Screen title={title}>
      {Object.entries(sections).map(([heading, body]) => (
        <Card key={heading}>
          <Column gap="xs">
            <Text variant="section" role="heading">
              {heading}
            </Text>
            <Text color="muted">{body}</Text>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
