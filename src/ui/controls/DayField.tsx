import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { addDays, endOfLocalDay, localDay, type Day } from '@/core';
import { Icon } from '../art';
import { Txt } from '../text/Txt';
import { formatDay } from '../text/words';
import { hues } from '../tokens';
import { fieldBox, FieldFrame } from './Field';
import { Tappable } from './Tappable';

export interface DayFieldProps {
  label: string;
  problem?: string | null;
  day: Day;
  earliest: Day;
  /** Keep it the same between renders: Android opens its picker again when it changes. */
  onChange: (day: Day) => void;
}

// iOS draws its calendar in the page. Android opens a dialog.
const INLINE = Platform.OS === 'ios';

const startOf = (day: Day): Date => new Date(endOfLocalDay(addDays(day, -1)) + 1);

export function DayField({ label, problem, day, earliest, onChange }: DayFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const shown = formatDay(day, { weekday: 'long', day: 'numeric', month: 'long' });
  const dismiss = useCallback(() => setPicking(false), []);
  const pick = useCallback(
    (_: unknown, date: Date) => {
      // The calendar also reports each turn of its month wheel, so it has to stay open.
      setPicking(INLINE);
      onChange(localDay(date.getTime()));
    },
    [onChange],
  );

  return (
    <FieldFrame label={label} problem={problem}>
      <Tappable
        aria-label={`${label}, ${shown}`}
        aria-expanded={picking}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(!picking);
        }}
        style={[fieldBox, styles.box]}
      >
        <Txt look="name" grow>
          {shown}
        </Txt>
        <Icon name="calendar" size={22} />
      </Tappable>
      {picking && (
        <DateTimePicker
          mode="date"
          display={INLINE ? 'inline' : 'default'}
          themeVariant="light"
          accentColor={hues.green.edge}
          value={startOf(day)}
          // Given a day before its minimum, iOS selects the minimum and then ignores a tap on it.
          minimumDate={startOf(INLINE && day < earliest ? day : earliest)}
          onValueChange={pick}
          onDismiss={dismiss}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center' } });
