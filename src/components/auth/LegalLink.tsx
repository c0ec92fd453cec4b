import { StyleSheet } from 'react-native';
import { legalDocuments, type LegalDocumentId } from '../../assets/legalDocuments';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Text } from '../ui';

/** An underlined link within a caption. */
export function LegalLink({ documentId }: { documentId: LegalDocumentId }) {
  const navigation = useAppNavigation();
  return (
    <Text
      role="link"
      variant="caption"
      color="muted"
      style={styles.link}
      onPress={() => navigation.navigate('Legal', { documentId })}
    >
      {legalDocuments[documentId].title}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
