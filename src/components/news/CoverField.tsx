import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useWatch } from 'react-hook-form';
import { coverScenes, type ItemForm } from '../../hooks/news/useItemForm';
import { createThemedStyles, radii, spacing } from '../../styles';
import { AttachmentErrors } from '../media/AttachmentErrors';
import { AttachmentTile } from '../media/AttachmentTile';
import { Button, Field, Grid, Row, Touchable } from '../ui';
import { ItemCover } from './ItemCover';

/** Offers the sport's drawings until a photo is chosen. */
export function CoverField({ itemForm: { form, uploads, setField } }: { itemForm: ItemForm }) {
  const styles = useStyles();
  const [sportId, coverScene, savedCover] = useWatch({
    control: form.control,
    name: ['sportId', 'coverScene', 'savedCover'],
  });
  const [attachment] = uploads.attachments;
  return (
    <Field label="Cover">
      {attachment && (
        <Grid columnCount={2}>
          <AttachmentTile attachment={attachment} uploads={uploads} name="cover photo" />
        </Grid>
      )}
      {savedCover && (
        <>
          <ItemCover item={{ sportId, coverScene, cover: savedCover }} isLarge />
          <Button
            label="Remove cover photo"
            variant="secondary"
            onPress={() => setField('savedCover', null)}
          />
        </>
      )}
      {!attachment && !savedCover && (
        <>
          <Row gap="xs" role="radiogroup">
            {coverScenes.map(scene => (
              <Touchable
                key={scene}
                role="radio"
                aria-label={`Cover drawing: ${scene}`}
                aria-checked={scene === coverScene}
                onPress={() => setField('coverScene', scene)}
                style={[styles.option, scene === coverScene && styles.selected]}
              >
                <ItemCover item={{ sportId, coverScene: scene }} style={styles.drawing} />
              </Touchable>
            ))}
          </Row>
          <Button
            label="Use a photo"
            icon={ImageIcon}
            variant="secondary"
            onPress={() => uploads.pickAttachments('photo', 1)}
          />
        </>
      )}
      <AttachmentErrors uploads={uploads} />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.text },
  drawing: { aspectRatio: 4 / 3 },
}));
