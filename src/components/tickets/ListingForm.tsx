import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { useTicketGames, type ListingValues } from '../../hooks/tickets/useListings';
import { GameSummary } from '../community/GameSummary';
import { PostButton } from '../community/PostButton';
import {
  Card,
  Column,
  Field,
  FormSkeleton,
  FormTextField,
  Icon,
  IconTile,
  Notice,
  QueryView,
  Row,
  Screen,
  SheetPresence,
  Stepper,
  Text,
} from '../ui';
import { GamePickerSheet } from './GamePickerSheet';

const rules = inputRules.TicketListingInput;

interface ListingFormProps {
  title: string;
  notice: string;
  isSubmitting: boolean;
  onSubmit(): void;
}

/** The whole screen for the listing form in the surrounding `FormProvider`. */
export function ListingForm({ title, notice, isSubmitting, onSubmit }: ListingFormProps) {
  const { control } = useFormContext<ListingValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const gamesQuery = useTicketGames();
  const games = gamesQuery.data?.map(({ game }) => game) ?? [];
  const findGame = (gameId: string) => games.find(({ id }) => id === gameId);
  const gameField = useController({
    control,
    name: 'gameId',
    rules: { validate: gameId => findGame(gameId) !== undefined || 'Pick the game these tickets are for.' },
  });
  const quantityField = useController({ control, name: 'quantity' }).field;
  const selectedGame = findGame(gameField.field.value);

  return (
    <>
      <Screen
        kind="cover"
        title={title}
        footer={
          gamesQuery.data && <PostButton label="Submit for approval" busy={isSubmitting} onPress={onSubmit} />
        }
      >
        <QueryView
          query={gamesQuery}
          skeleton={<FormSkeleton fields={['line', 'line', 'line', 'paragraph']} />}
        >
          {() => (
            <Column gap="lg">
              <Field label="Game" error={gameField.fieldState.error?.message}>
                <Card onPress={() => setIsPickerOpen(true)}>
                  <Row gap="md">
                    {selectedGame ? (
                      <GameSummary game={selectedGame} />
                    ) : (
                      <Row fill gap="md">
                        <IconTile icon={CalendarBlankIcon} color="green" />
                        <Text variant="option">Pick a game</Text>
                      </Row>
                    )}
                    <Icon source={CaretDownIcon} size={16} color="muted" />
                  </Row>
                </Card>
              </Field>
              <Row gap="lg" align="flex-start">
                <Column fill>
                  <FormTextField
                    control={control}
                    name="section"
                    label="Section"
                    placeholder="114"
                    rule={rules.section}
                    autoCorrect={false}
                  />
                </Column>
                <Field label="Quantity">
                  <Stepper
                    label="quantity"
                    value={quantityField.value}
                    onChange={quantityField.onChange}
                    {...rules.quantity}
                  />
                </Field>
              </Row>
              <FormTextField
                control={control}
                name="faceValueNote"
                label="Face value"
                placeholder="$45 each"
                rule={rules.faceValueNote}
              />
              <FormTextField
                control={control}
                name="details"
                label="Details"
                placeholder="Row, parking, how you'll transfer them"
                rule={rules.details}
                showsCounter
                multiline
              />
              <Notice color="blue">{notice}</Notice>
            </Column>
          )}
        </QueryView>
      </Screen>
      <SheetPresence>
        {isPickerOpen && (
          <GamePickerSheet
            games={games}
            selectedGame={selectedGame}
            onPick={gameField.field.onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}
