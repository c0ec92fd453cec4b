import { useState } from 'react';
import { inputRules } from '../../api/inputRules';
import type { Game, GameStateInput } from '../../api/schema';
import { downLabels, FOOTBALL_ID } from '../../utils/gameFormat';
import { ChipPicker, Column, Field, Row, SegmentedControl, Stepper, TextField } from '../ui';
import { formatClockInput, getClockError, getScoringRules } from './scoringRules';

const firstDown = { down: 1, distance: 10 };
const downOptions = [
  { value: 0, label: 'None' },
  ...downLabels.map((label, index) => ({ value: index + 1, label })),
];

interface SituationFieldsProps {
  game: Game;
  state: GameStateInput;
  onChange(changes: Partial<GameStateInput>): void;
}

/** A live game's period and clock, and for football the down, distance and possession. */
export function SituationFields({ game, state, onChange }: SituationFieldsProps) {
  const [isEditingClock, setIsEditingClock] = useState(false);
  const isFootball = game.sportId === FOOTBALL_ID;
  const distance = state.distance ?? firstDown.distance;
  // "0:84" is a normal step on the way to "8:42".
  const isClockIncomplete = isEditingClock && state.clock?.startsWith('0:');

  function changeDown(down: number): void {
    if (down === 0) onChange({ down: undefined, distance: undefined, possession: undefined });
    else onChange(down === firstDown.down ? firstDown : { down, distance });
  }

  return (
    <>
      <ChipPicker
        options={getScoringRules(game.sportId).periods.map(period => ({ value: period, label: period }))}
        value={state.period}
        onChange={period => onChange({ period })}
      />
      <Row gap="lg" align="flex-start">
        <Column fill>
          <TextField
            label="Clock"
            placeholder="0:00"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            value={state.clock ?? ''}
            error={isClockIncomplete ? undefined : getClockError(state.clock)}
            onFocus={() => setIsEditingClock(true)}
            onBlur={() => setIsEditingClock(false)}
            onChangeText={text => onChange({ clock: formatClockInput(text) })}
          />
        </Column>
        {isFootball && (
          <Field label={distance === 0 ? 'Goal to go' : 'Yards to go'}>
            <Stepper
              label="yards to go"
              value={distance}
              {...inputRules.GameStateInput.distance}
              onChange={yardCount => onChange({ down: state.down ?? firstDown.down, distance: yardCount })}
            />
          </Field>
        )}
      </Row>
      {isFootball && (
        <Field label="Down and possession">
          <SegmentedControl options={downOptions} value={state.down ?? 0} onChange={changeDown} />
          <SegmentedControl
            options={(['away', 'home'] as const).map(side => ({
              value: side,
              label: `${game[side].name} ball`,
            }))}
            value={state.possession}
            onChange={possession => onChange({ possession, ...firstDown })}
          />
        </Field>
      )}
    </>
  );
}
